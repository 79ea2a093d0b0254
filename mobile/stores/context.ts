import { createContext, use, type Context } from 'react';
import type { Api } from '../services/api/Api';
import type { PushService } from '../services/push/PushService';
import type { Session } from './session';
import type { Student } from './signedInSession';

export interface AppStores {
  api: Api;
  push: PushService;
  session: Session;
}

export const AppContext = createContext<AppStores | null>(null);
export const StudentContext = createContext<Student | null>(null);

export function useProvided<T>(context: Context<T | null>): T {
  const value = use(context);
  if (!value) throw new Error('A component is outside the provider that it needs');
  return value;
}

export const useApp = (): AppStores => useProvided(AppContext);
export const useStudent = (): Student => useProvided(StudentContext);
