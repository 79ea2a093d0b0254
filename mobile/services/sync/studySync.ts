import type { ActivityProgress } from '@fivefold/core/shapes/activities';
import type { HomeworkProgress } from '@fivefold/core/shapes/assignments';
import type { Feed, Rows, Writer } from './tables';

export const SEEN_ROW = 'seen';

function progressRow({
  activityId,
  responses,
  state,
  updatedAt,
}: ActivityProgress): Rows['activityProgress'] {
  return { id: activityId, responses, state, updatedAt };
}

function marksRow({
  setId,
  marks,
  correctCount,
  xpEarned,
}: HomeworkProgress): Rows['homeworkMarks'] {
  return { id: setId, marks, correctCount, xpEarned };
}

export const activitiesFeed: Feed = async (api) => {
  const { activities, progress } = await api.activities();
  return { activities, activityProgress: progress.map(progressRow) };
};

export const activityWriter: Writer<'activityProgress'> = {
  send: async (api, [row]) => ({
    activityProgress: [progressRow(await api.saveActivity(row.id, row))],
  }),
};

export const assignmentsFeed: Feed = async (api) => {
  const { homework, comments, seenAt } = await api.assignments();
  return {
    homework: homework.map(({ set }) => set),
    homeworkMarks: homework.flatMap(({ progress }) =>
      progress.state === 'assigned' ? [] : marksRow(progress),
    ),
    comments,
    readMarks: comments.flatMap(({ id, readAt }) => (readAt ? { id, updatedAt: readAt } : [])),
    assignmentsSeen: seenAt ? [{ id: SEEN_ROW, seenAt, updatedAt: seenAt }] : [],
  };
};

export const homeworkWriter: Writer<'homeworkAnswers'> = {
  urgent: true,
  // The form keeps an answer within its limits, so a refusal means that the set was withdrawn.
  dropIfRefused: true,
  batchOf: ({ setId }) => setId,
  async send(api, rows) {
    const answers = Object.fromEntries(rows.map(({ itemId, text }) => [itemId, text]));
    return { homeworkMarks: [marksRow(await api.answerHomework(rows[0].setId, { answers }))] };
  },
};

export const readMarkWriter: Writer<'readMarks'> = {
  dropIfRefused: true,
  send: (api, [row]) => api.markRead(row.id).then(() => ({ readMarks: [row] })),
};

export const seenWriter: Writer<'assignmentsSeen'> = {
  dropIfRefused: true,
  send: (api, [row]) => api.markSeen(row.seenAt).then(() => ({ assignmentsSeen: [row] })),
};
