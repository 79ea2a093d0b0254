import type { ReactElement } from 'react';
import IconSquare from '../../components/IconSquare';
import ListRow from '../../components/ListRow';
import Pill, { type PillProps } from '../../components/Pill';
import { DIMENSION_LOOKS } from '../../config/looks';
import { useGo } from '../../navigation/useGo';
import type { ActivityEntry } from '../../stores/activities';

const PILLS: Partial<Record<ActivityEntry['state'], PillProps>> = {
  inProgress: { label: 'In progress', hue: 'amber' },
  complete: { label: 'Complete', hue: 'green' },
};

interface ActivityRowProps {
  item: ActivityEntry;
}

export default function ActivityRow({ item }: ActivityRowProps): ReactElement {
  const go = useGo();
  const pill = PILLS[item.state];
  return (
    <ListRow
      leading={<IconSquare {...DIMENSION_LOOKS[item.dimension]} />}
      title={item.title}
      detail={`${item.minutes} min${item.suggested ? ' · from your report' : ''}`}
      trailing={pill && <Pill {...pill} />}
      onPress={() => go.open('Activity', { id: item.id })}
    />
  );
}
