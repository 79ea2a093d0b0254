import type { ReactElement } from 'react';
import SectionScreen from '../../components/SectionScreen';
import SignOutButton from '../../components/SignOutButton';
import Tile from '../../components/Tile';
import { SECTION_LOOKS } from '../../config/looks';
import { useGo } from '../../navigation/useGo';

export default function MenuScreen(): ReactElement {
  const go = useGo();
  return (
    <SectionScreen section="Menu" eyebrow="Everything in one place">
      <Tile
        {...SECTION_LOOKS.Report}
        title="Report"
        summary="Your five scores"
        onPress={() => go.to('Report')}
      />
      <SignOutButton />
    </SectionScreen>
  );
}
