import type { ColumnType, Generated, JSONColumnType } from 'kysely';
import type { ScalePoint } from '@fivefold/core/limits';
import type { AuthMethod, DeviceToken } from '@fivefold/core/shapes/account';
import type { ActivityEdit } from '@fivefold/core/shapes/activities';
import type { Mark } from '@fivefold/core/shapes/assignments';
import type { Report } from '@fivefold/core/shapes/questionnaire';

type Time = ColumnType<string, Date | string, Date | string>;

/** The columns behind `latestWins`. */
interface Stamped {
  updatedAt: Time;
  futureStamp: Time | null;
}

/** The other columns of such a table follow its schema in core. */
type OwnRecord = Stamped & { id: string; studentId: string; deleted: boolean };

export interface Tables {
  schools: {
    id: Generated<string>;
    slug: string;
    name: string;
    timeZone: string;
    licenceActive: Generated<boolean>;
    microsoftTenant: string | null;
    googleDomain: string | null;
  };
  accounts: {
    id: Generated<string>;
    emailHash: string | null;
    passwordHash: string | null;
    deleted: Generated<boolean>;
  };
  students: {
    id: Generated<string>;
    accountId: string;
    schoolId: string;
    email: string;
    displayName: string;
    yearGroup: string | null;
    rostered: Generated<boolean>;
    notificationsEnabled: Generated<boolean>;
    deletionRequestedAt: Time | null;
    assignmentsSeenAt: Time | null;
    createdAt: Generated<string>;
  };
  sessions: {
    tokenHash: string;
    accountId: string | null;
    authMethod: AuthMethod;
    expiresAt: Time;
    claim: JSONColumnType<object> | null;
  };
  identities: { subjectHash: string; accountId: string; organisationHash: string };
  handovers: { keyHash: string; content: JSONColumnType<object>; expiresAt: Time };
  emailCodes: { codeHash: string; studentId: string; expiresAt: Time };
  deviceTokens: DeviceToken & { id: Generated<string>; studentId: string; sessionHash: string };
  cycles: {
    id: Generated<string>;
    schoolId: string;
    number: number;
    opensAt: Time;
    closesAt: Time;
  };
  responses: {
    id: Generated<string>;
    studentId: string;
    cycleId: string;
    submittedAt: Time | null;
  };
  answers: Stamped & { responseId: string; itemId: string; value: ScalePoint };
  reports: {
    id: Generated<string>;
    studentId: string;
    cycleId: string;
    scores: JSONColumnType<Report['scores']>;
    coachingText: JSONColumnType<Report['coachingText']>;
    questions: JSONColumnType<Report['questions']>;
    suggestions: JSONColumnType<Report['suggestions']>;
    createdAt: Time;
  };
  activityProgress: Stamped &
    Pick<ActivityEdit, 'responses' | 'state'> & {
      id: Generated<string>;
      studentId: string;
      activityId: string;
    };
  homeworkSets: {
    id: Generated<string>;
    schoolId: string;
    title: string;
    items: JSONColumnType<{ id: string; prompt: string; answer: string }[]>;
    dueAt: Time | null;
    xpPerItem: number;
    assignedAt: Time;
  };
  homeworkProgress: {
    id: Generated<string>;
    studentId: string;
    setId: string;
    marks: JSONColumnType<Record<string, Mark>>;
  };
  comments: {
    id: Generated<string>;
    studentId: string;
    authorRole: string;
    body: string;
    createdAt: Time;
    readAt: Time | null;
  };
  tasks: OwnRecord;
  revisionTopics: OwnRecord;
}
