import type { ReactElement } from 'react';
import IconSquare from '../../components/IconSquare';
import ListRow from '../../components/ListRow';
import RowCard from '../../components/RowCard';
import SectionScreen from '../../components/SectionScreen';
import { SECTION_LOOKS } from '../../config/looks';
import { useGo } from '../../navigation/useGo';
import SectionTiles from './SectionTiles';

export default function MenuScreen(): ReactElement {
  const go = useGo();
  return (
    <SectionScreen section="Menu" eyebrow="Everything in one place">
      <SectionTiles
        sections={['Report', 'Activities', 'Assignments', 'Planner', 'Calendar', 'Revision']}
      />
      <RowCard>
        <ListRow
          leading={<IconSquare {...SECTION_LOOKS.Settings} />}
          title="Settings"
          detail="Notifications, password, signing out"
          onPress={() => go.to('Settings')}
        />
      </RowCard>
    </SectionScreen>
  );
}
