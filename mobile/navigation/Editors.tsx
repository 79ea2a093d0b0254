import { useEffect, type ReactElement } from 'react';
import TaskModal from '../screens/planner/TaskModal';
import ReviewModal from '../screens/revision/ReviewModal';
import TopicModal from '../screens/revision/TopicModal';
import { closeEditor, useEditor } from '../stores/editor';

export default function Editors(): ReactElement | null {
  const { editing } = useEditor();
  // One student's open form is never left for the next.
  useEffect(() => closeEditor, []);

  switch (editing?.kind) {
    case 'task':
      return <TaskModal task={editing.task} />;
    case 'topic':
      return <TopicModal topic={editing.topic} />;
    case 'review':
      return <ReviewModal topic={editing.topic} />;
    default:
      return null;
  }
}
