import type { ReactElement } from 'react';
import { SCALE } from '@fivefold/core/limits';
import { daysBetween, type Day } from '@fivefold/core/schoolClock';
import { capitalised } from '@fivefold/core/text';
import AppText from '../../components/AppText';
import Box from '../../components/Box';
import ListRow from '../../components/ListRow';
import { withAlpha } from '../../config/theme';
import { useTheme } from '../../hooks/display';
import { editTopic } from '../../stores/editor';
import type { Topic } from '../../stores/planning';
import { useToday } from '../../stores/time';
import { useRefusal } from '../../stores/useRecords';

export function reviewedWords({ lastReviewedAt }: Topic, today: Day): string {
  if (!lastReviewedAt) return 'not reviewed yet';
  const days = Math.max(0, daysBetween(lastReviewedAt, today));
  return `reviewed ${['today', 'yesterday'][days] ?? `${days} days ago`}`;
}

interface TopicRowProps {
  item: Topic;
}

export default function TopicRow({ item }: TopicRowProps): ReactElement {
  const { cyan, faint } = useTheme();
  const today = useToday();
  const refusal = useRefusal('topics', item.id);

  const meter = (
    <Box
      role="img"
      aria-label={`Confidence ${item.confidence} out of 5`}
      className="flex-row items-center gap-0.5">
      {SCALE.map((point) => (
        <Box
          key={point}
          className="h-5 w-2.5 rounded-sm"
          style={{ backgroundColor: point <= item.confidence ? cyan.text : withAlpha(faint, 0.28) }}
        />
      ))}
      <AppText variant="strong" color={cyan.text} className="min-w-8 text-right">
        {item.confidence}/5
      </AppText>
    </Box>
  );
  return (
    <ListRow
      title={item.topic}
      detail={refusal ? `Not sent: ${refusal}` : capitalised(reviewedWords(item, today))}
      detailHue={refusal ? 'red' : undefined}
      trailing={meter}
      onPress={() => editTopic(item)}
    />
  );
}
