import { expect, test } from 'vitest';
import { readSettings } from './settings';

const ENOUGH = {
  DATABASE_URL: 'postgresql:///fivefold',
  PORT: '3000',
  PUBLIC_URL: 'https://fivefold.school.example',
  SMTP_URL: 'smtp://mail.school.example',
  MAIL_FROM: 'Fivefold <fivefold@school.example>',
};

test('five settings are enough, and leave providers and push off', () => {
  expect(readSettings(ENOUGH)).toMatchObject({
    port: 3000,
    microsoft: undefined,
    google: undefined,
    vapid: undefined,
    gateway: undefined,
  });
});

test('every missing setting is named at once', () => {
  expect(() => readSettings({})).toThrow(new RegExp(Object.keys(ENOUGH).join(' is not set.*\n')));
});

test.each([
  [{ PUBLIC_URL: 'http://fivefold.school.example' }, 'PUBLIC_URL is wrong'],
  [{ PUBLIC_URL: 'https://school.example/fivefold' }, 'PUBLIC_URL is wrong'],
  [{ PORT: '70000' }, 'PORT is wrong'],
  [{ SMTP_URL: 'mail.school.example:587' }, 'SMTP_URL is wrong'],
  [{ GOOGLE_CLIENT_ID: 'id' }, 'GOOGLE_CLIENT_SECRET is not set'],
  [{ VAPID_PUBLIC_KEY: 'short', VAPID_PRIVATE_KEY: 'short' }, 'VAPID_PUBLIC_KEY is wrong'],
])('%o is refused', (change, words) => {
  expect(() => readSettings({ ...ENOUGH, ...change })).toThrow(words);
});
