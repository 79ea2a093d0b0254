import type { ReactElement } from 'react';
import { plural } from '@fivefold/core/text';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import WhenLoaded from '../../components/WhenLoaded';
import { useAttempt } from '../../hooks/useAttempt';
import { useGo } from '../../navigation/useGo';
import { useStudent } from '../../stores/context';
import { submitAnswers, useQuestionnaire, type Sitting } from '../../stores/questionnaire';
import { useToday } from '../../stores/time';
import { nextCycleWords } from '../hub/cycleWords';
import Steps from './Steps';

export default function QuestionnaireScreen(): ReactElement {
  const student = useStudent();
  const go = useGo();
  const today = useToday();
  const { open, unsent, next } = useQuestionnaire();
  const close = (): void => go.back('Hub');

  const submit = useAttempt(async ({ cycle, answers }: Sitting) => {
    await submitAnswers(student, cycle.id, answers);
    go.to('Report');
  });

  if (open?.items.length && (!open.report || submit.busy)) {
    return <Steps key={open.cycle.id} sitting={open} submit={submit} onClose={close} />;
  }
  return (
    <Screen>
      <ScreenHeader eyebrow={student.school.name} title="Questionnaire" onBack={close} />
      <WhenLoaded tables={['cycles', 'items']}>
        {open?.report ? (
          <EmptyState
            look={{ hue: 'green', icon: 'check-circle' }}
            title="You’ve done this one"
            detail={`Your answers for cycle ${open.cycle.number} are in, and your report is ready.`}>
            <Button label="Read your report" onward onPress={() => go.to('Report')} />
          </EmptyState>
        ) : (
          <EmptyState
            look={{ hue: 'cyan', icon: 'clock-outline' }}
            title="Your questionnaire cycle is closed"
            detail={nextCycleWords(next, student.clock, today)}>
            {unsent && (
              <Notice
                hue="amber"
                icon="lock-outline"
                title="Cycle closed"
                detail={`We have kept your ${plural(unsent.answered, 'answer')}. If your school reopens the cycle, you can finish and submit.`}
              />
            )}
            <Button label="Back to the Hub" onPress={() => go.to('Hub')} />
          </EmptyState>
        )}
      </WhenLoaded>
    </Screen>
  );
}
