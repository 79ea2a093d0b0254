import { answersWriter, questionnaireFeed, reportsFeed } from './questionnaireSync';
import {
  activitiesFeed,
  activityWriter,
  assignmentsFeed,
  homeworkWriter,
  readMarkWriter,
  seenWriter,
} from './studySync';
import type { EditableTable, Feed, Writer } from './tables';

export const BADGE_FEED = assignmentsFeed;

export const FEEDS: Feed[] = [
  questionnaireFeed,
  reportsFeed,
  async (api) => ({ tasks: await api.tasks.list() }),
  assignmentsFeed,
  activitiesFeed,
  async (api) => ({ topics: await api.topics.list() }),
];

export const WRITERS: { [Name in EditableTable]: Writer<Name> } = {
  answers: answersWriter,
  activityProgress: activityWriter,
  homeworkAnswers: homeworkWriter,
  readMarks: readMarkWriter,
  assignmentsSeen: seenWriter,
  tasks: { send: async (api, [row]) => ({ tasks: [await api.tasks.save(row)] }) },
  topics: { send: async (api, [row]) => ({ topics: [await api.topics.save(row)] }) },
};
