import { expect, test } from 'vitest';
import { badgeCount } from '../badge';
import { groupTasks } from '../planner';
import { nextReviewDay, topicsToRevisit } from '../revision';
import { isRealDay, schoolClock } from '../schoolClock';

test('the badge is unread comments plus unstarted sets assigned since Assignments was opened', () => {
  const unstartedAssignedAt = ['2027-03-01T09:00:00.000Z', '2027-03-02T09:00:00.000Z'];
  expect(badgeCount({ unreadComments: 3, unstartedAssignedAt, seenAt: null })).toBe(5);
  expect(
    badgeCount({ unreadComments: 3, unstartedAssignedAt, seenAt: unstartedAssignedAt[0] }),
  ).toBe(4);
});

test('confidence 1 to 5 brings a topic back after 1, 2, 4, 7 and 14 days', () => {
  const days = [1, 2, 3, 4, 5].map((confidence) =>
    nextReviewDay({ confidence, lastReviewedAt: '2027-02-28' }, '2027-02-28'),
  );
  expect(days).toEqual(['2027-03-01', '2027-03-02', '2027-03-04', '2027-03-07', '2027-03-14']);
});

test('the most overdue topic comes first, and one that is not due is left out', () => {
  const topics = [
    { id: 'never reviewed', confidence: 3, lastReviewedAt: null },
    { id: 'a day over', confidence: 1, lastReviewedAt: '2027-03-18' },
    { id: 'not due', confidence: 4, lastReviewedAt: '2027-03-18' },
    { id: 'five days over', confidence: 5, lastReviewedAt: '2027-03-01' },
  ];
  expect(topicsToRevisit(topics, '2027-03-20').map(({ id }) => id)).toEqual([
    'five days over',
    'a day over',
    'never reviewed',
  ]);
});

test('tasks are grouped by the school’s day, with undated ones last', () => {
  const auckland = schoolClock([{ from: '2020-01-01T00:00:00Z', minutes: 780 }]);
  const tasks = Object.entries({
    a: null,
    b: '2027-03-09T11:00:00Z',
    c: '2027-03-08T11:00:00Z',
    d: '2027-03-08T10:59:00Z',
    e: null,
  }).map(([title, dueAt]) => ({ title, dueAt, done: title === 'e' }));
  const groups = groupTasks(tasks, auckland, '2027-03-09').map(
    ({ title, items }) => `${title} ${items.map((task) => task.title)}`,
  );
  expect(groups).toEqual(['Overdue d', 'Today c', 'Later b,a', 'Done e']);
});

test('only real days are real', () => {
  expect(
    ['2028-02-29', '2027-02-29', '2027-13-01', '0027-01-01', 'soon'].filter(isRealDay),
  ).toEqual(['2028-02-29']);
});
