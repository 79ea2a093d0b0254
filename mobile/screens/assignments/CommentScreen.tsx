import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useEffect, type ReactElement } from 'react';
import { relativeDay, timeOfDay } from '@fivefold/core/dateWords';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import MissingItem from '../../components/MissingItem';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import { COMMENT_LOOK } from '../../config/looks';
import type { StudentParams } from '../../navigation/routes';
import { useGo } from '../../navigation/useGo';
import { markCommentRead } from '../../stores/assignments';
import { useStudent } from '../../stores/context';
import { useToday } from '../../stores/time';
import { useRow } from '../../stores/useRecords';

export default function CommentScreen({
  route,
}: NativeStackScreenProps<StudentParams, 'Comment'>): ReactElement {
  const go = useGo();
  const { records, clock } = useStudent();
  const today = useToday();
  const comment = useRow('comments', route.params.id);
  useEffect(() => {
    if (comment) void markCommentRead(records, comment.id);
  }, [records, comment]);

  if (!comment) return <MissingItem title="Comment" section="Assignments" />;
  const { authorRole, body, createdAt } = comment;
  return (
    <Screen>
      <ScreenHeader
        eyebrow="Comment from"
        title={authorRole}
        look={COMMENT_LOOK}
        onBack={() => go.back('Assignments')}
      />
      <Card className="gap-3 p-5">
        <AppText>{body}</AppText>
        <AppText variant="caption" muted>
          Sent {relativeDay(clock.dayOf(createdAt), today)} at{' '}
          {timeOfDay(clock.wallTime(createdAt))}
        </AppText>
      </Card>
      <AppText variant="caption" muted className="text-center">
        Want to reply? Talk to them at school.
      </AppText>
    </Screen>
  );
}
