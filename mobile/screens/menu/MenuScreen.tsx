import type { ReactElement } from 'react';
import SectionScreen from '../../components/SectionScreen';
import SignOutButton from '../../components/SignOutButton';
import SectionTiles from './SectionTiles';

export default function MenuScreen(): ReactElement {
  return (
    <SectionScreen section="Menu" eyebrow="Everything in one place">
      <SectionTiles
        sections={['Report', 'Activities', 'Assignments', 'Planner', 'Calendar', 'Revision']}
      />
      <SignOutButton />
    </SectionScreen>
  );
}
