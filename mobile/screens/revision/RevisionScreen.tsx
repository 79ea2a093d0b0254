import { memo, type ReactElement } from 'react';
import { relativeDay } from '@fivefold/core/dateWords';
import { nextReviewDay, topicsToRevisit } from '@fivefold/core/revision';
import type { Day } from '@fivefold/core/schoolClock';
import { ascending } from '@fivefold/core/sorting';
import { plural } from '@fivefold/core/text';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import { listGroup } from '../../components/GroupedList';
import HeroCard from '../../components/HeroCard';
import ListScreen from '../../components/ListScreen';
import { SECTION_LOOKS } from '../../config/looks';
import { useDeferredList } from '../../hooks/useDeferredList';
import { editTopic, reviewTopic } from '../../stores/editor';
import { useTopics, type Topic } from '../../stores/planning';
import { useToday } from '../../stores/time';
import { bySubject } from './subjects';
import TopicRow, { reviewedWords } from './TopicRow';

const LOOK = SECTION_LOOKS.Revision;

function leadCard(due: Topic | undefined, topics: Topic[], today: Day): ReactElement | undefined {
  if (due) {
    return (
      <HeroCard
        {...LOOK}
        eyebrow="Revisit next"
        title={due.topic}
        subtitle={`${due.subject} · ${reviewedWords(due, today)}`}>
        <Button
          label="Reviewed today"
          kind="hero"
          hue={LOOK.hue}
          icon="check"
          onPress={() => reviewTopic(due)}
        />
      </HeroCard>
    );
  }
  const [soonest] = ascending(topics, (topic) => nextReviewDay(topic, today));
  return (
    soonest && (
      <HeroCard
        {...LOOK}
        eyebrow="Nothing due"
        title="You’re up to date"
        detail={`Next up: ${soonest.topic}, ${relativeDay(nextReviewDay(soonest, today), today)}.`}
      />
    )
  );
}

const TopicList = memo(function TopicList({ topics }: { topics: Topic[] }): ReactElement {
  const today = useToday();
  const due = topicsToRevisit(topics, today);
  const groups = bySubject(topics).map(({ name, topics: items }) =>
    listGroup({ title: name, pill: plural(items.length, 'topic'), items, Row: TopicRow }),
  );
  const half = Math.floor(groups.length / 2);

  return (
    <ListScreen
      section="Revision"
      eyebrow={due.length > 0 ? `${due.length} to revisit` : 'Little and often'}

      lead={leadCard(due[0], topics, today)}
      columns={[groups.slice(0, half), groups.slice(half)]}
      add={{ label: 'Add topic', onPress: editTopic }}
      empty={
        <EmptyState
          look={LOOK}
          title="No topics yet"
          detail="Add a topic and say how sure you feel. Fivefold will tell you when to come back to it."
        />
      }
    />
  );
});

export default function RevisionScreen(): ReactElement {
  return <TopicList topics={useDeferredList(useTopics())} />;
}
