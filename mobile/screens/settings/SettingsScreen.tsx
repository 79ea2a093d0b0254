import type { ReactElement } from 'react';
import AppText from '../../components/AppText';
import Avatar from '../../components/Avatar';
import Box from '../../components/Box';
import Columns from '../../components/Columns';
import GradientPanel from '../../components/GradientPanel';
import IconSquare from '../../components/IconSquare';
import ListRow from '../../components/ListRow';
import RowCard from '../../components/RowCard';
import SectionScreen from '../../components/SectionScreen';
import SignOutButton from '../../components/SignOutButton';
import { PRIVACY_LOOK } from '../../config/looks';
import { WHITE } from '../../config/theme';
import { useLayout } from '../../hooks/display';
import { useGo } from '../../navigation/useGo';
import { useStudent } from '../../stores/context';
import DeletionCard from './DeletionCard';
import NotificationsRow from './NotificationsRow';

function ProfileCard(): ReactElement {
  const { profile, school } = useStudent();
  const { cramped } = useLayout();
  return (
    <GradientPanel hue="cyan" icon="school" className="flex-row items-center">
      {!cramped && <Avatar name={profile.displayName} />}
      <Box className="flex-1">
        <AppText variant="heading" level={2} color={WHITE}>
          {profile.displayName}
        </AppText>
        <AppText color={WHITE}>{profile.email}</AppText>
        <AppText color={WHITE}>
          {[profile.yearGroup, school.name].filter(Boolean).join(' · ')}
        </AppText>
      </Box>
    </GradientPanel>
  );
}

export default function SettingsScreen(): ReactElement {
  const go = useGo();
  const { profile } = useStudent();
  return (
    <SectionScreen section="Settings" eyebrow="Your account">
      <ProfileCard />
      <Columns>
        <RowCard>
          <NotificationsRow />
          {profile.authMethod === 'password' && (
            <ListRow
              leading={<IconSquare hue="violet" icon="lock-outline" />}
              title="Change password"
              detail="Signs out your other devices"
              onPress={() => go.open('ChangePassword')}
            />
          )}
          <ListRow
            leading={<IconSquare {...PRIVACY_LOOK} />}
            title="Privacy"
            detail="Who can see what"
            onPress={() => go.open('Privacy')}
          />
        </RowCard>
        <Box className="gap-4">
          <DeletionCard />
          <SignOutButton />
        </Box>
      </Columns>
    </SectionScreen>
  );
}
