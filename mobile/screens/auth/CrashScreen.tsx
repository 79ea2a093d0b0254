import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import { PROBLEM_LOOK } from '../../config/looks';
import WelcomeFrame from './WelcomeFrame';

export default function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <WelcomeFrame>
      <EmptyState
        alone
        look={PROBLEM_LOOK}
        title="Something went wrong"
        detail="It wasn’t anything you did, and your saved work is still here.">
        <Button label="Try again" icon="refresh" onPress={resetErrorBoundary} />
      </EmptyState>
    </WelcomeFrame>
  );
}
