import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import AppText from '../../components/AppText';
import Box from '../../components/Box';
import Mark from '../../components/Mark';
import Notice from '../../components/Notice';
import Pill from '../../components/Pill';
import TextLink from '../../components/TextLink';
import { FLOATING_SHADOW } from '../../config/theme';
import type { SignedOutParams } from '../../navigation/routes';
import { useApp } from '../../stores/context';
import PasswordForm from './PasswordForm';
import ProviderButtons from './ProviderButtons';
import WelcomeFrame from './WelcomeFrame';

export default function SignInScreen({
  navigation,
}: NativeStackScreenProps<SignedOutParams, 'SignIn'>): ReactElement {
  const ended = useStore(
    useApp().session.store,
    (stage) => stage.name === 'signedOut' && stage.ended,
  );

  return (
    <WelcomeFrame>
      <Box className="items-center gap-2.5">
        <Box
          className="size-23 items-center justify-center rounded-full bg-card"
          style={{ boxShadow: FLOATING_SHADOW }}>
          <Mark size={64} />
        </Box>
        <AppText variant="title" level={1} className="text-center">
          Welcome to Fivefold
        </AppText>
        <Pill label="Your school’s study coach" />
      </Box>
      {ended && (
        <Notice
          hue="blue"
          icon="lock-outline"
          title="Please sign in again"
          detail="Any work you hadn’t sent is safe, and will go once you do."
        />
      )}
      <ProviderButtons />
      <PasswordForm />
      <Box className="-mt-2 flex-row flex-wrap justify-between gap-x-4">
        <TextLink
          label="First time, or forgot your password?"
          onPress={() => navigation.navigate('SetPassword')}
        />
        <TextLink label="Privacy" onPress={() => navigation.navigate('Privacy')} />
      </Box>
    </WelcomeFrame>
  );
}
