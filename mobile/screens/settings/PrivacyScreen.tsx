import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { DELETION_DELAY_DAYS } from '@fivefold/core/limits';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import IconHeading from '../../components/IconHeading';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import { PRIVACY_LOOK, type Look } from '../../config/looks';

const TOPICS: (Look & { title: string; words: string })[] = [
  {
    hue: 'amber',
    icon: 'school',
    title: 'What we keep',
    words:
      'Fivefold looks after your work for your school. Your school gives us your name, school email and year group. We add your answers and reports, homework, teachers’ comments, reflections, tasks and revision topics. It all travels encrypted, and your password is stored scrambled.',
  },
  {
    hue: 'violet',
    icon: 'eye-outline',
    title: 'What teachers see',
    words:
      'Staff who run the programme can see your five scores, and whether you have started or submitted the questionnaire. For homework, they see how many students have finished. Other students see nothing of yours.',
  },
  {
    hue: 'green',
    icon: 'lock-outline',
    title: 'What is just for you',
    words:
      'Fivefold doesn’t show teachers your single answers, reflections, tasks or revision topics. The people who look after its computers could reach them, but nobody checks what you write. If you need help, tell an adult you trust.',
  },
  {
    hue: 'blue',
    icon: 'shield-check-outline',
    title: 'No adverts or trackers',
    words:
      'We don’t follow you around or sell anything. If you sign in with Microsoft or Google, they know that you did. Notifications pass through the maker of your phone or browser. They can show a homework title, but never what a comment says.',
  },
  {
    hue: 'cyan',
    icon: 'cellphone-check',
    title: 'On this device',
    words:
      'A copy of your work stays here, so that it opens offline. Signing out clears it. On a shared computer, always sign out. If you forget, one small cookie lets us notice that the browser was closed, and we clear your copy when Fivefold next opens. Work that you haven’t sent waits for you.',
  },
  {
    hue: 'red',
    icon: 'account-remove-outline',
    title: 'Deleting your account',
    words: `Open Settings and choose Request deletion, or ask your teacher or programme lead. After a request in Settings you have ${DELETION_DELAY_DAYS} days to change your mind. Then all your records are removed, apart from a scrambled note of your sign-in, so that you aren’t added again by mistake. Your school can tell you how long its backups last.`,
  },
];

export default function PrivacyScreen(): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen>
      <ScreenHeader
        eyebrow="Who can see what"
        title="Privacy"
        look={PRIVACY_LOOK}
        onBack={() => navigation.goBack()}
      />
      {TOPICS.map(({ title, words, ...look }) => (
        <Card key={title} className="gap-2 p-3.5">
          <IconHeading {...look} title={title} />
          <AppText>{words}</AppText>
        </Card>
      ))}
    </Screen>
  );
}
