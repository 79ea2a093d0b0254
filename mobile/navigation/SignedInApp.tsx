import type { ReactElement } from 'react';
import PaperTheme from '../components/PaperTheme';
import NoAccessScreen from '../screens/auth/NoAccessScreen';
import { StudentContext } from '../stores/context';
import type { SignedInStage } from '../stores/signedInSession';
import StudentNavigator from './StudentNavigator';

interface SignedInAppProps {
  stage: SignedInStage;
}

export default function SignedInApp({ stage }: SignedInAppProps): ReactElement {
  // Paper shows dialogs beside its children, so the student must be provided above it.
  return (
    <StudentContext value={stage.name === 'admitted' ? stage.student : null}>
      <PaperTheme key={stage.name}>
        {stage.name === 'admitted' ? (
          <StudentNavigator key={stage.student.profile.id} />
        ) : (
          <NoAccessScreen block={stage.block} email={stage.email} />
        )}
      </PaperTheme>
    </StudentContext>
  );
}
