import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { DIMENSION_NAMES, DIMENSIONS, type Dimension } from '@fivefold/core/dimensions';
import Button from '../../components/Button';
import ChipGroup, { dimensionChip } from '../../components/ChipGroup';
import { listGroup, type ListGroup } from '../../components/GroupedList';
import HeroCard from '../../components/HeroCard';
import ListScreen from '../../components/ListScreen';
import { DIMENSION_LOOKS } from '../../config/looks';
import type { SectionParams } from '../../navigation/routes';
import { useGo } from '../../navigation/useGo';
import { countComplete, useActivities, type ActivityEntry } from '../../stores/activities';
import ActivityRow from './ActivityRow';

function groupFor(dimension: Dimension, entries: ActivityEntry[]): ListGroup {
  const items = entries.filter((entry) => entry.dimension === dimension);
  const done = countComplete(items);
  const title = DIMENSION_NAMES[dimension];
  return listGroup({
    title,
    pill: `${done} of ${items.length}`,
    progress: {
      hue: DIMENSION_LOOKS[dimension].hue,
      label: `${title} activities complete`,
      done,
      total: items.length,
    },
    items,
    Row: ActivityRow,
  });
}

function TryNext({ id, dimension, title, minutes, suggested, state }: ActivityEntry): ReactElement {
  const go = useGo();
  const look = DIMENSION_LOOKS[dimension];
  return (
    <HeroCard
      {...look}
      eyebrow={suggested ? 'Your report suggests' : 'Try next'}
      title={title}
      subtitle={`${DIMENSION_NAMES[dimension]} · ${minutes} min`}>
      <Button
        label={state === 'inProgress' ? 'Carry on' : 'Have a go'}
        kind="hero"
        hue={look.hue}
        onward
        onPress={() => go.open('Activity', { id })}
      />
    </HeroCard>
  );
}

export default function ActivitiesScreen({
  route,
  navigation,
}: BottomTabScreenProps<SectionParams, 'Activities'>): ReactElement {
  const { entries, next } = useActivities();
  const filter = DIMENSIONS.find((dimension) => dimension === route.params?.dimension);
  const groups = (filter ? [filter] : DIMENSIONS).map((dimension) => groupFor(dimension, entries));
  const lead = filter
    ? entries.find(({ dimension, state }) => dimension === filter && state !== 'complete')
    : next;
  const half = Math.floor(groups.length / 2);

  return (
    <ListScreen
      section="Activities"
      eyebrow={
        entries.length > 0
          ? `${countComplete(entries)} of ${entries.length} complete`
          : 'Things to try'
      }

      tools={
        <ChipGroup
          label="Show activities for"
          options={[undefined, ...DIMENSIONS]}
          value={filter}
          onChange={(dimension) => navigation.setParams({ dimension })}
          chipOf={(dimension) => (dimension ? dimensionChip(dimension) : { label: 'All' })}
        />
      }
      lead={lead && <TryNext {...lead} />}
      columns={[groups.slice(0, half), groups.slice(half)]}
    />
  );
}
