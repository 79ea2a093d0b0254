import type { ReactElement } from 'react';
import { longDate } from '@fivefold/core/dateWords';
import { firstName } from '@fivefold/core/names';
import Avatar from '../../components/Avatar';
import Columns from '../../components/Columns';
import SectionScreen from '../../components/SectionScreen';
import { useStudent } from '../../stores/context';
import { useTimely, useToday } from '../../stores/time';
import CycleCard from './CycleCard';
import LatestScores from './LatestScores';

function partOfDay(wallTime: string): string {
  const hour = Number(wallTime.slice(11, 13));
  if (hour < 12) return 'Morning';
  return hour < 17 ? 'Afternoon' : 'Evening';
}

export default function HubScreen(): ReactElement {
  const { profile, clock } = useStudent();
  const today = useToday();
  const greeting = useTimely((now) => partOfDay(clock.wallTime(now)));

  return (
    <SectionScreen
      section="Hub"
      eyebrow={longDate(today)}
      title={`${greeting}, ${firstName(profile.displayName)}`}
      trailing={<Avatar name={profile.displayName} />}
      needs={['cycles', 'reports']}>
      <Columns>
        <CycleCard />
        <LatestScores />
      </Columns>
    </SectionScreen>
  );
}
