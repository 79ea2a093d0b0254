import type { Api, StudentApi } from './Api';
import { httpClient, type HttpClient } from './httpClient';

export function httpApi(serverUrl: string): Api {
  const baseUrl = `${serverUrl}/api`;
  const { send } = httpClient(baseUrl);
  return {
    signInWithPassword: (details) => send('post', '/auth/password', details),
    forSession: (token, onLockout) => studentApi(httpClient(baseUrl, { token, onLockout })),
  };
}

function studentApi({ get, send }: HttpClient): StudentApi {
  return {
    access: () => get('/me/access'),
    signOut: () => send('post', '/auth/logout'),

    cycles: () => get('/cycles'),
    draft: (cycleId) => get(`/questionnaire/draft?cycleId=${cycleId}`),
    saveDraft: (draft) => send('put', '/questionnaire/draft', draft),
    submit: (submission) => send('post', '/questionnaire/submit', submission),
    reports: () => get('/reports'),
  };
}
