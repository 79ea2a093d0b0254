import { generateKeyPairSync, randomUUID, sign } from 'node:crypto';
import { describe, expect, test, vi } from 'vitest';
import { MINUTE } from '@fivefold/core/durations';
import { caller } from '@fivefold/test/http';
import { startWorld } from '@fivefold/test/world';
import { digest } from '../auth/secrets';
import { openIdProvider } from './openId';

const TENANT = '11111111-1111-4111-8111-111111111111';
const OTHER_TENANT = '22222222-2222-4222-8222-222222222222';
const microsoftIssuer = (tenant) => `https://login.microsoftonline.com/${tenant}/v2.0`;
const [keys, forgersKeys] = [0, 1].map(() => generateKeyPairSync('rsa', { modulusLength: 2048 }));
const client = { clientId: 'fivefold', clientSecret: 'secret' };

const world = await startWorld({
  providersFor: async () => ({
    microsoft: openIdProvider('microsoft', client),
    google: openIdProvider('google', client),
  }),
});
const school = await world.addSchool({ microsoftTenant: TENANT, googleDomain: 'school.example' });
const returnTo = `${world.url}/sign-in`;

// The providers' real addresses are answered in this process. The code is the ID token to give back.
const realFetch = fetch;
vi.stubGlobal('fetch', async (address, request) => {
  const { origin, pathname } = new URL(address);
  if (origin === world.url) return realFetch(address, request);
  if (pathname === '/keys')
    return Response.json({ keys: [keys.publicKey.export({ format: 'jwk' })] });
  if (pathname === '/token')
    return Response.json({
      access_token: 'unused',
      token_type: 'Bearer',
      id_token: request.body.get('code'),
    });
  return Response.json({
    issuer: origin.includes('microsoft') ? microsoftIssuer('{tenantid}') : origin,
    authorization_endpoint: `${origin}/authorize`,
    token_endpoint: `${origin}/token`,
    jwks_uri: `${origin}/keys`,
  });
});

const CLAIMS = {
  microsoft: (email) => ({ iss: microsoftIssuer(TENANT), tid: TENANT, oid: email, email }),
  google: (email) => ({
    iss: 'https://accounts.google.com',
    sub: email,
    email,
    email_verified: true,
    hd: 'school.example',
  }),
};

function idToken(claims, key) {
  const now = Math.floor(Date.now() / 1000);
  const content = [
    { alg: 'RS256' },
    { aud: client.clientId, sub: 'someone', iat: now, exp: now + 600, ...claims },
  ]
    .map((part) => Buffer.from(JSON.stringify(part)).toString('base64url'))
    .join('.');
  return `${content}.${sign('sha256', Buffer.from(content), key).toString('base64url')}`;
}

describe.each(['microsoft', 'google'])('%s', (name) => {
  const step = (path, query) =>
    fetch(`${world.url}/api/auth/${name}/${path}?${new URLSearchParams(query)}`, {
      redirect: 'manual',
    });
  const sentTo = async (path, query) => new URL((await step(path, query)).headers.get('location'));
  const start = async () =>
    Object.fromEntries(
      (await sentTo('start', { challenge: digest('verifier'), returnTo })).searchParams,
    );
  const comeBack = async (reply) =>
    Object.fromEntries(new URLSearchParams((await sentTo('callback', reply)).hash.slice(1)));
  const redeem = (ticket, verifier = 'verifier') =>
    world.call('POST', `/auth/${name}`, { ticket, verifier });

  async function visit(email, claims = {}, key = keys.privateKey) {
    const { state, nonce } = await start();
    return comeBack({ state, code: idToken({ ...CLAIMS[name](email), nonce, ...claims }, key) });
  }
  const signIn = async (email, claims = {}) =>
    (await redeem((await visit(email, claims)).ticket)).body;

  test('asks which account to use, with PKCE, and returns only to Fivefold', async () => {
    expect(await start()).toMatchObject({
      prompt: 'select_account',
      code_challenge_method: 'S256',
      response_type: 'code',
    });
    expect(
      (
        await step('start', {
          challenge: digest('verifier'),
          returnTo: `${returnTo}.elsewhere.example`,
        })
      ).status,
    ).toBe(400);
  });

  test('links by address in any letter case, then knows the student by their id alone', async () => {
    const { id, email } = await world.addStudent(school.id);
    expect((await signIn(email, { email: email.toUpperCase() })).profile).toMatchObject({
      id,
      authMethod: name,
    });
    expect((await signIn(email, { email: 'renamed@school.example' })).profile.id).toBe(id);
    expect((await signIn('a newcomer with the same address', { email })).profile).toBeNull();
  });

  test('takes the provider’s other way of saying who it is', async () => {
    const { id, email } = await world.addStudent(school.id);
    const claims =
      name === 'google'
        ? { iss: 'accounts.google.com' }
        : { email: undefined, preferred_username: email };
    expect((await signIn(email, claims)).profile.id).toBe(id);
  });

  test.each([
    ['signature', {}, forgersKeys.privateKey],
    ['signature under the short issuer', { iss: 'accounts.google.com' }, forgersKeys.privateKey],
    ['audience', { aud: 'another-app' }],
    ['issuer', { iss: microsoftIssuer(OTHER_TENANT) }],
    ['nonce', { nonce: 'from another sign-in' }],
    ['expiry', { exp: Math.floor(Date.now() / 1000) - 300 }],
  ])('gives no ticket for a wrong %s', async (_fault, claims, key = keys.privateKey) => {
    expect(await visit('maya@school.example', claims, key)).toEqual({ problem: 'failed' });
  });

  test.each(
    name === 'google'
      ? [{ email_verified: false }, { hd: 'elsewhere.example' }, { hd: undefined }]
      : [
          { tid: OTHER_TENANT, iss: microsoftIssuer(OTHER_TENANT) },
          { acct: 1 },
          { idp: 'live.com' },
        ],
  )('keeps out a rostered address that comes with %o', async (claims) => {
    const { email } = await world.addStudent(school.id);
    const { token, profile } = await signIn(email, claims);
    expect([profile, (await caller(world.url, token)('GET', '/me/access')).status]).toEqual([
      null,
      403,
    ]);
  });

  test('a ticket works once, for a minute, and only with its verifier', async () => {
    const ticket = async () => (await visit('maya@school.example')).ticket;
    const [used, stolen, old] = [await ticket(), await ticket(), await ticket()];
    const replies = [await redeem(used), await redeem(used), await redeem(stolen, 'a guess')];
    world.runClockFrom(world.at(MINUTE));
    expect([...replies, await redeem(old)].map(({ status }) => status)).toEqual([
      200, 401, 401, 401,
    ]);
  });

  test('finds a student who was rostered after signing in', async () => {
    const email = `${randomUUID()}@school.example`;
    const call = caller(world.url, (await signIn(email)).token);
    expect((await call('GET', '/me/access')).body.code).toBe('not_rostered');
    const { id } = await world.addStudent(school.id, { email });
    expect((await call('GET', '/me/access')).body.profile.id).toBe(id);
  });

  test.each([
    [{ error: 'access_denied' }, 'cancelled'],
    [{ error: 'access_not_configured' }, 'blocked'],
    [{ error: 'access_denied', error_description: 'AADSTS65001: no consent' }, 'blocked'],
    [{ error: 'server_error' }, 'failed'],
  ])('explains %o as %s', async (reply, problem) => {
    expect(await comeBack({ state: (await start()).state, ...reply })).toEqual({ problem });
  });
});
