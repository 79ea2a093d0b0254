import type { Api, ListApi, StudentApi } from './Api';
import { httpClient, type HttpClient } from './httpClient';

export function httpApi(serverUrl: string): Api {
  const baseUrl = `${serverUrl}/api`;
  const { get, send } = httpClient(baseUrl);
  return {
    signInWithPassword: (details) => send('post', '/auth/password', details),
    requestCode: (email) => send('post', '/auth/code', { email }),
    signInWithCode: (details) => send('post', '/auth/set-password', details),
    providers: () => get('/auth/providers'),
    providerStartUrl: (provider, start) =>
      `${baseUrl}/auth/${provider}/start?${new URLSearchParams(start)}`,
    signInWithTicket: (provider, details) => send('post', `/auth/${provider}`, details),
    forSession: (token, onLockout) => studentApi(httpClient(baseUrl, { token, onLockout })),
  };
}

function studentApi({ get, send }: HttpClient): StudentApi {
  const listAt = <Row extends { id: string; updatedAt: string }>(path: string): ListApi<Row> => ({
    list: () => get(path),
    save: (row) =>
      'deleted' in row
        ? send('delete', `${path}/${row.id}?updatedAt=${row.updatedAt}`)
        : send('put', `${path}/${row.id}`, row),
  });

  return {
    access: () => get('/me/access'),
    signOut: () => send('post', '/auth/logout'),
    changePassword: (change) => send('post', '/auth/change-password', change),
    saveSettings: (settings) => send('put', '/me/settings', settings),
    pushSetup: () => get('/push'),
    registerDevice: (device) => send('post', '/me/device-tokens', device),
    requestDeletion: () => send('post', '/me/deletion-request'),
    cancelDeletion: () => send('delete', '/me/deletion-request'),

    cycles: () => get('/cycles'),
    draft: (cycleId) => get(`/questionnaire/draft?cycleId=${cycleId}`),
    saveDraft: (draft) => send('put', '/questionnaire/draft', draft),
    submit: (submission) => send('post', '/questionnaire/submit', submission),
    reports: () => get('/reports'),

    activities: () => get('/activities'),
    saveActivity: (activityId, edit) => send('put', `/activity-progress/${activityId}`, edit),

    assignments: () => get('/assignments'),
    markSeen: (seenAt) => send('post', '/assignments/seen', { seenAt }),
    answerHomework: (setId, answers) => send('put', `/homework-progress/${setId}`, answers),
    markRead: (commentId) => send('post', `/comments/${commentId}/read`),

    tasks: listAt('/tasks'),
    topics: listAt('/revision-topics'),
  };
}
