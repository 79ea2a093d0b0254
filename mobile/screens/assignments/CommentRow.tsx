import type { ReactElement } from 'react';
import type { TeacherComment } from '@fivefold/core/shapes/assignments';
import IconSquare from '../../components/IconSquare';
import ListRow from '../../components/ListRow';
import Pill from '../../components/Pill';
import { COMMENT_LOOK } from '../../config/looks';
import { useGo } from '../../navigation/useGo';
import { useRow } from '../../stores/useRecords';

interface CommentRowProps {
  item: TeacherComment;
}

export default function CommentRow({
  item: { id, authorRole, body },
}: CommentRowProps): ReactElement {
  const go = useGo();
  const read = useRow('readMarks', id);
  return (
    <ListRow
      leading={<IconSquare {...COMMENT_LOOK} {...(read && { icon: 'message-text-outline' })} />}
      title={authorRole}
      detail={body}
      detailLines={2}
      trailing={!read && <Pill label="Unread" hue="red" />}
      onPress={() => go.open('Comment', { id })}
    />
  );
}
