import { cycleState } from '@fivefold/core/cycles';
import { perDimension } from '@fivefold/core/dimensions';
import { DAY } from '@fivefold/core/durations';
import { Refusal } from '@fivefold/core/refusals';
import { scoreAnswers } from '@fivefold/core/scoring';
import { Unreachable } from '@fivefold/mobile/services/api/Api';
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
  };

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
  };

  const overNetwork =
    (answer) =>
    async (...args) => {
      if (!data.online) throw new Unreachable();
      return JSON.parse(JSON.stringify(answer(...args) ?? null));
    };

  const api = {
    signInWithPassword: overNetwork(({ email, password }) => {
      if (email !== LOGIN.email || password !== LOGIN.password)
        throw new Refusal('wrong_credentials');
      return { token: 'token', email, authUserId: 'account', profile: data.profile };
    }),
    forSession: (_token, onLockout) =>
      Object.fromEntries(
        Object.entries(calls).map(([name, answer]) => [
          name,
          overNetwork((...args) => {
            if (data.profile.rostered) return answer(...args);
            onLockout('not_rostered');
            throw new Refusal('not_rostered');
          }),
        ]),
      ),
  };
  return { api, data };
}
