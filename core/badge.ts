interface BadgeInput {
  unreadComments: number;
  /** When each homework set that has not been started was assigned. */
  unstartedAssignedAt: string[];
  seenAt: string | null;
}

/** Unread comments, and unstarted sets assigned since Assignments was last opened. */
export function badgeCount({ unreadComments, unstartedAssignedAt, seenAt }: BadgeInput): number {
  return unreadComments + unstartedAssignedAt.filter((at) => at > (seenAt ?? '')).length;
}
