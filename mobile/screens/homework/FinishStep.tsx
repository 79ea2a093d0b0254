import type { ReactElement } from 'react';
import { plural } from '@fivefold/core/text';
import Box from '../../components/Box';
import Button from '../../components/Button';
import HeroCard from '../../components/HeroCard';
import IconSquare from '../../components/IconSquare';
import ListRow from '../../components/ListRow';
import RowCard from '../../components/RowCard';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import SectionTitle from '../../components/SectionTitle';
import type { Look } from '../../config/looks';
import type { HomeworkEntry, HomeworkQuestion } from '../../stores/assignments';

function outcomeOf({ given, mark }: HomeworkQuestion): { look: Look; words: string } {
  const said = `You said: ${given}`;
  if (!mark)
    return { look: { hue: 'blue', icon: 'clock-outline' }, words: `${said}\nWaiting to be marked` };
  if (mark.correct) return { look: { hue: 'green', icon: 'check' }, words: `Right: ${given}` };
  return {
    look: { hue: 'orange', icon: 'close' },
    words: `${said}\nThe answer is: ${mark.answer}`,
  };
}

interface FinishStepProps {
  entry: HomeworkEntry;
  questions: HomeworkQuestion[];
  onClose: () => void;
}

export default function FinishStep({ entry, questions, onClose }: FinishStepProps): ReactElement {
  const { set, waiting, correct, xp } = entry;
  return (
    <Screen long footer={<Button label="Done" onPress={onClose} />}>
      <ScreenHeader eyebrow="Homework finished" title={set.title} onBack={onClose} />
      {waiting > 0 ? (
        <HeroCard
          hue="blue"
          icon="clock-outline"
          eyebrow={`${xp} XP so far`}
          title="Waiting to be marked"
          detail={`${plural(waiting, 'answer')} will be marked as soon as you are online.`}
        />
      ) : (
        <HeroCard
          hue="green"
          icon="trophy"
          eyebrow={`${correct} of ${questions.length} right`}
          title={`You earned ${xp} XP`}
          detail={
            correct === questions.length
              ? 'Every one right. Nice work.'
              : 'Look back over the ones you missed. That is where the learning is.'
          }
        />
      )}
      <Box>
        <SectionTitle title="Your answers" />
        <RowCard>
          {questions.map((question) => {
            const { look, words } = outcomeOf(question);
            return (
              <ListRow
                key={question.id}
                leading={<IconSquare {...look} />}
                title={question.prompt}
                detail={words}
                detailHue={look.hue}
              />
            );
          })}
        </RowCard>
      </Box>
    </Screen>
  );
}
