import { answersWriter, questionnaireFeed, reportsFeed } from './questionnaireSync';
import type { EditableTable, Feed, Writer } from './tables';

export const FEEDS: Feed[] = [questionnaireFeed, reportsFeed];

export const WRITERS: { [Name in EditableTable]: Writer<Name> } = {
  answers: answersWriter,
};
