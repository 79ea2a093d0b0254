/** Lengths in characters. The forms and the API both read them from here. */
export const MAX_LENGTH = {
  email: 254,
  password: 200,
  code: 40,
  name: 120,
  taskTitle: 120,
  subject: 60,
  topic: 120,
  reflection: 2000,
  homeworkTitle: 120,
  homeworkPrompt: 1000,
  homeworkAnswer: 200,
  authorRole: 60,
  comment: 4000,
} as const;

export const MIN_PASSWORD_LENGTH = 8;
export const MAX_HOMEWORK_ITEMS = 100;

/** The scale of both questionnaire answers and revision confidence. */
export const SCALE = [1, 2, 3, 4, 5] as const;
export type ScalePoint = (typeof SCALE)[number];

export const OFFLINE_TRUST_DAYS = 7;
export const DELETION_DELAY_DAYS = 14;
export const EMAIL_CODE_MINUTES = 15;
