import type { ReactElement } from 'react';
import { longDate } from '@fivefold/core/dateWords';
import { firstName, initials } from '@fivefold/core/names';
import Avatar from '../../components/Avatar';
import Columns from '../../components/Columns';
import SectionScreen from '../../components/SectionScreen';
import Tappable from '../../components/Tappable';
import WhenLoaded from '../../components/WhenLoaded';
import { useLayout } from '../../hooks/display';
import { useGo } from '../../navigation/useGo';
import { useStudent } from '../../stores/context';
import { useTimely, useToday } from '../../stores/time';
import SectionTiles from '../menu/SectionTiles';
import ComingUp from './ComingUp';
import CycleCard from './CycleCard';
import LatestScores from './LatestScores';
import TodayTasks from './TodayTasks';

function partOfDay(wallTime: string): string {
  const hour = Number(wallTime.slice(11, 13));
  if (hour < 12) return 'Morning';
  return hour < 17 ? 'Afternoon' : 'Evening';
}

export default function HubScreen(): ReactElement {
  const { profile, clock } = useStudent();
  const go = useGo();
  const { wide } = useLayout();
  const today = useToday();
  const greeting = useTimely((now) => partOfDay(clock.wallTime(now)));

  return (
    <SectionScreen
      section="Hub"
      eyebrow={longDate(today)}
      title={`${greeting}, ${firstName(profile.displayName)}`}
      trailing={
        <Tappable
          aria-label={`${initials(profile.displayName)}, your account`}
          onPress={() => go.to('Settings')}
          className="rounded-card">
          <Avatar name={profile.displayName} />
        </Tappable>
      }>
      <WhenLoaded tables={['cycles', 'reports']}>
        <Columns>
          <CycleCard />
          <LatestScores />
        </Columns>
        <WhenLoaded tables={['tasks', 'homework']}>
          <Columns>
            <TodayTasks />
            <ComingUp />
          </Columns>
          <SectionTiles
            sections={wide ? ['Activities', 'Assignments', 'Revision'] : ['Activities', 'Revision']}
          />
        </WhenLoaded>
      </WhenLoaded>
    </SectionScreen>
  );
}
