export interface PushMessage {
  title: string;
  body: string;
  /** The screen that a tap opens. */
  path: string;
}

export function homeworkMessage({ id, title }: { id: string; title: string }): PushMessage {
  return { title: 'New homework', body: title, path: `/homework/${id}` };
}

/** It may show on a lock screen, so it holds nothing of the comment. */
export function commentMessage({ id }: { id: string }): PushMessage {
  return { title: 'New comment', body: 'Open Fivefold to read it.', path: `/comments/${id}` };
}
