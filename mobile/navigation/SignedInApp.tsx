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
  return (
    <PaperTheme>
      {stage.name === 'blocked' ? (
        <NoAccessScreen block={stage.block} email={stage.email} />
      ) : (
        <StudentContext key={stage.student.profile.id} value={stage.student}>
          <StudentNavigator />
        </StudentContext>
      )}
    </PaperTheme>
  );
}
