import type { ReactElement } from 'react';
import type { Mark } from '@fivefold/core/shapes/assignments';
import AppText from '../../components/AppText';
import Box from '../../components/Box';
import HeroCard from '../../components/HeroCard';
import Notice from '../../components/Notice';
import { WHITE } from '../../config/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { HomeworkEntry } from '../../stores/assignments';
import { useRecords } from '../../stores/useRecords';

interface MarkCardProps {
  entry: HomeworkEntry;
  mark: Mark | undefined;
}

function Verdict({ entry, mark }: MarkCardProps & { mark: Mark }): ReactElement {
  useAnnouncement(mark.correct ? 'That’s right' : `Not quite. The answer is ${mark.answer}`);
  const eyebrow = `${entry.correct} of ${entry.answered - entry.waiting} so far`;
  return (
    <Box role="alert">
      {mark.correct ? (
        <HeroCard
          hue="green"
          icon="check-circle"
          eyebrow={eyebrow}
          title="That’s right"
          trailing={
            <AppText variant="heading" color={WHITE}>
              +{entry.set.xpPerItem} XP
            </AppText>
          }
        />
      ) : (
        <HeroCard hue="orange" icon="lightbulb-on" eyebrow={eyebrow} title="Not quite">
          <AppText color={WHITE}>
            The answer is{' '}
            <AppText variant="label" color={WHITE}>
              {mark.answer}
            </AppText>
          </AppText>
        </HeroCard>
      )}
    </Box>
  );
}

export default function MarkCard({ entry, mark }: MarkCardProps): ReactElement {
  const online = useRecords(({ connection }) => connection === 'online');
  if (mark) return <Verdict entry={entry} mark={mark} />;
  return (
    <Notice
      hue="blue"
      icon="clock-outline"
      title="Waiting to be marked"
      detail={
        online ? 'This should only take a moment.' : 'Carry on. It will be marked when you connect.'
      }
    />
  );
}
