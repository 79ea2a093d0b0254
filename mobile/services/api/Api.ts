import type { AccessDenial } from '@fivefold/core/refusals';
import type {
  Access,
  DeviceToken,
  PushSetup,
  StudentProfile,
  StudentSettings,
} from '@fivefold/core/shapes/account';
import type { Activities, ActivityEdit, ActivityProgress } from '@fivefold/core/shapes/activities';
import type {
  Assignments,
  HomeworkAnswers,
  HomeworkProgress,
} from '@fivefold/core/shapes/assignments';
import type {
  CodeSignIn,
  PasswordChange,
  PasswordSignIn,
  Provider,
  Providers,
  ProviderStart,
  SignedIn,
  TicketSignIn,
} from '@fivefold/core/shapes/auth';
import type { TaskEdit, Tombstone, TopicEdit } from '@fivefold/core/shapes/planning';
import type {
  Cycle,
  Draft,
  DraftSave,
  QuestionnaireResponse,
  Report,
  Submission,
} from '@fivefold/core/shapes/questionnaire';

/** No answer came from Fivefold's server: offline, too slow, or something else answered. */
export class Unreachable extends Error {}

export type Lockout = AccessDenial | 'no_session';

/** The server as the app sees it. A call fails with a `Refusal` or with `Unreachable`. */
export interface Api {
  signInWithPassword(details: PasswordSignIn): Promise<SignedIn>;
  requestCode(email: string): Promise<void>;
  signInWithCode(details: CodeSignIn): Promise<SignedIn>;
  providers(): Promise<Providers>;
  providerStartUrl(provider: Provider, start: ProviderStart): string;
  signInWithTicket(provider: Provider, details: TicketSignIn): Promise<SignedIn>;
  /** Calls tied to one token, so that none can ever go out as the next student to sign in. */
  forSession(token: string, onLockout: (reason: Lockout) => void): StudentApi;
}

export interface StudentApi {
  access(): Promise<Access>;
  signOut(): Promise<void>;
  changePassword(change: PasswordChange): Promise<void>;
  saveSettings(settings: StudentSettings): Promise<StudentProfile>;
  pushSetup(): Promise<PushSetup>;
  registerDevice(device: DeviceToken): Promise<void>;
  requestDeletion(): Promise<StudentProfile>;
  cancelDeletion(): Promise<StudentProfile>;

  cycles(): Promise<Cycle[]>;
  draft(cycleId: string): Promise<Draft>;
  saveDraft(draft: DraftSave): Promise<QuestionnaireResponse>;
  submit(submission: Submission): Promise<Report>;
  reports(): Promise<Report[]>;

  activities(): Promise<Activities>;
  saveActivity(activityId: string, edit: ActivityEdit): Promise<ActivityProgress>;

  assignments(): Promise<Assignments>;
  markSeen(seenAt: string): Promise<void>;
  answerHomework(setId: string, answers: HomeworkAnswers): Promise<HomeworkProgress>;
  markRead(commentId: string): Promise<void>;

  tasks: ListApi<TaskEdit & { id: string }>;
  topics: ListApi<TopicEdit & { id: string }>;
}

/** A list of the student's own. A change gives the record that won. */
export interface ListApi<Row> {
  list(): Promise<Row[]>;
  save(row: Row | Tombstone): Promise<Row | Tombstone>;
}
