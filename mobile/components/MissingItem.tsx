import { useEffect, useState, type ReactElement } from 'react';
import { SECTION_LOOKS, type SectionName } from '../config/looks';
import { useGo } from '../navigation/useGo';
import { useStudent } from '../stores/context';
import { useRecords } from '../stores/useRecords';
import Button from './Button';
import EmptyState from './EmptyState';
import Screen from './Screen';
import ScreenHeader from './ScreenHeader';
import Skeleton from './Skeleton';

interface MissingItemProps {
  title: string;
  section: SectionName;
}

/** Stands in for an item that a link or notification named, and that the device does not hold. */
export default function MissingItem({ title, section }: MissingItemProps): ReactElement {
  const go = useGo();
  const { records } = useStudent();
  const online = useRecords(({ connection }) => connection === 'online');
  const [looked, setLooked] = useState(false);
  useEffect(() => void records.sync().then(() => setLooked(true)), [records]);

  return (
    <Screen>
      <ScreenHeader eyebrow={section} title={title} onBack={() => go.back(section)} />
      {looked ? (
        <EmptyState
          look={SECTION_LOOKS[section]}
          title="We can’t find this one"
          detail={
            online
              ? 'It may have been taken back, or the link may be wrong.'
              : 'It isn’t on this device yet. It will open once you connect.'
          }>
          <Button label={`Go to ${section}`} onPress={() => go.to(section)} />
        </EmptyState>
      ) : (
        <Skeleton />
      )}
    </Screen>
  );
}
