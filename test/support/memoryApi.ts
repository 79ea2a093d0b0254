import { cycleState } from '@fivefold/core/cycles';
import { perDimension } from '@fivefold/core/dimensions';
import { DAY } from '@fivefold/core/durations';
import { Refusal } from '@fivefold/core/refusals';
import { scoreAnswers } from '@fivefold/core/scoring';
import { Unreachable } from '@fivefold/mobile/services/api/Api';
import { isCorrect } from '@fivefold/server/assignments/marking';
import { ACTIVITIES } from '@fivefold/server/programme/activities/index';
import { coachingFor } from '@fivefold/server/programme/coaching';
import { STATEMENTS } from '@fivefold/server/programme/statements';

export const LOGIN = { email: 'maya@school.example', password: 'correct horse' };

const at = (offset = 0) => new Date(Date.now() + offset).toISOString();

/** A small in-memory server for screen tests. Tests read and change its `data` directly. */
export function memoryApi() {
  const cycle = {
    id: 'cycle',
    schoolId: 'school',
    number: 1,
    opensAt: at(-DAY),
    closesAt: at(5 * DAY),
  };
  const data = {
    online: true,
    gateway: false,
    profile: {
      id: 'maya',
      authUserId: 'account',
      email: LOGIN.email,
      displayName: 'Maya Okafor',
      yearGroup: 'Year 11',
      authMethod: 'password',
      rostered: true,
      notificationsEnabled: false,
      deletionRequestedAt: null,
    },
    school: {
      id: 'school',
      name: 'Larkfield High School',
      utcOffsets: [{ from: at(-DAY), minutes: 0 }],
    },
    response: { cycleId: cycle.id, answers: {}, answeredAt: {}, state: 'draft' },
    reports: [],
    progress: {},
    marks: {},
    comments: [
      {
        id: 'comment',
        authorRole: 'Form tutor',
        body: 'Well done.',
        createdAt: at(),
        readAt: null,
      },
    ],
    seenAt: null,
    tasks: {},
    topics: {},
    devices: [],
  };

  const set = {
    id: 'set',
    title: 'Sums',
    items: [{ id: '1', prompt: 'What is 2 + 2?' }],
    dueAt: at(DAY),
    xpPerItem: 10,
    assignedAt: at(),
  };
  function homeworkProgress() {
    const correctCount = Number(data.marks[1]?.correct ?? 0);
    return {
      setId: set.id,
      marks: data.marks,
      correctCount,
      xpEarned: correctCount * set.xpPerItem,
      state: data.marks[1] ? 'done' : 'assigned',
    };
  }
  const listOf = (records) => ({
    list: () => Object.values(records).filter(({ deleted }) => !deleted),
    save: (row) => (records[row.id] = row),
  });

  const calls = {
    access: () => ({ profile: data.profile, school: data.school, serverTime: at() }),
    signOut: () => null,
    cycles: () => [{ ...cycle, state: cycleState(cycle, Date.now()) }],
    draft: () => ({ items: STATEMENTS, response: data.response }),
    saveDraft({ answers, answeredAt }) {
      Object.assign(data.response.answers, answers);
      Object.assign(data.response.answeredAt, answeredAt);
      return data.response;
    },
    submit({ answers }) {
      const scores = scoreAnswers(STATEMENTS, answers);
      const words = (pick) => perDimension((d) => pick(coachingFor(d, scores[d])));
      data.response.state = 'submitted';
      data.reports = [
        {
          id: 'report',
          cycleId: cycle.id,
          cycleNumber: 1,
          scores,
          createdAt: at(),
          coachingText: words(({ text }) => text),
          questions: words(({ question }) => question),
          suggestions: words(({ activityId }) => ({ activityId, title: activityId })),
        },
      ];
      return data.reports[0];
    },
    reports: () => data.reports,
    activities: () => ({ activities: ACTIVITIES, progress: Object.values(data.progress) }),
    saveActivity: (activityId, edit) => (data.progress[activityId] = { ...edit, activityId }),
    assignments: () => ({
      homework: [{ set, progress: homeworkProgress() }],
      comments: data.comments,
      seenAt: data.seenAt,
    }),
    markSeen: (seenAt) => (data.seenAt = seenAt),
    markRead: (id) => (data.comments.find((comment) => comment.id === id).readAt = at()),
    answerHomework(_setId, { answers }) {
      data.marks[1] ??= { given: answers[1], correct: isCorrect(answers[1], '4'), answer: '4' };
      return homeworkProgress();
    },
    tasks: listOf(data.tasks),
    topics: listOf(data.topics),
    saveSettings: (settings) => Object.assign(data.profile, settings),
    pushSetup: () => ({ webPushKey: null, phones: data.gateway }),
    registerDevice: (device) => data.devices.push(device),
  };

  const overNetwork =
    (answer) =>
    async (...args) => {
      if (!data.online) throw new Unreachable();
      return JSON.parse(JSON.stringify(answer(...args) ?? null));
    };

  function guarded(answer, onLockout) {
    if (typeof answer === 'object') {
      return Object.fromEntries(
        Object.entries(answer).map(([name, inner]) => [name, guarded(inner, onLockout)]),
      );
    }
    return overNetwork((...args) => {
      if (data.profile.rostered) return answer(...args);
      onLockout('not_rostered');
      throw new Refusal('not_rostered');
    });
  }

  const api = {
    signInWithPassword: overNetwork(({ email, password }) => {
      if (email !== LOGIN.email || password !== LOGIN.password)
        throw new Refusal('wrong_credentials');
      return { token: 'token', email, authUserId: 'account', profile: data.profile };
    }),
    forSession: (_token, onLockout) => guarded(calls, onLockout),
  };
  return { api, data };
}
