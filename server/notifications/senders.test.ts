import { createECDH, randomBytes } from 'node:crypto';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import webPush from 'web-push';
import { gatewaySender } from './gateway';
import { webPushSender } from './webPush';

const MESSAGE = { title: 'New homework', body: 'Forces', path: '/homework/1' };

// Nothing here leaves the process.
const network = vi.fn();
vi.stubGlobal('fetch', network);
beforeEach(() => void network.mockReset());

describe('Web Push', () => {
  const sender = webPushSender({
    subject: 'mailto:it@school.example',
    ...webPush.generateVAPIDKeys(),
  });
  const keys = {
    p256dh: createECDH('prime256v1').generateKeys('base64url'),
    auth: randomBytes(16).toString('base64url'),
  };
  const sendTo = (endpoint) =>
    sender
      .send({ platform: 'web', token: JSON.stringify({ endpoint, keys }) }, MESSAGE)
      .catch(() => 'try again');

  test.each([
    [201, 'sent'],
    [404, 'dead'],
    [410, 'dead'],
    [429, 'try again'],
  ])('a signed, encrypted push answered %i is "%s"', async (status, outcome) => {
    network.mockResolvedValue(new Response(null, { status }));
    expect(await sendTo('https://web.push.apple.com/abc')).toBe(outcome);
    const [[request]] = network.mock.calls;
    expect(request.headers.get('authorization')).toMatch(/^vapid t=/);
    expect(await request.text()).not.toContain('Forces');
  });

  test.each([
    'http://fcm.googleapis.com/x',
    'https://fcm.googleapis.com.other.example/x',
    'https://fcm.googleapis.com@other.example/x',
    'https://fcm.googleapis.com:8443/x',
    'nonsense',
  ])('nothing is sent to %s', async (endpoint) => {
    expect(await sendTo(endpoint)).toBe('dead');
    expect(network).not.toHaveBeenCalled();
  });
});

describe('the gateway', () => {
  const sender = gatewaySender({
    url: new URL('https://push.school.example'),
    iosBundleId: 'app.fivefold.student',
  });
  function send(platform, logs) {
    network.mockResolvedValue(Response.json({ success: 'ok', logs }));
    return sender.send({ platform, token: 'abc' }, MESSAGE).catch(() => 'try again');
  }

  test('gets a topic for iOS alone, and our data where expo-notifications reads it', async () => {
    expect([await send('ios', []), await send('android', [])]).toEqual(['sent', 'sent']);
    const [ios, android] = network.mock.calls.map(
      ([, { body }]) => JSON.parse(body).notifications[0],
    );
    expect(network.mock.calls[0][0]).toBe('https://push.school.example/api/push');
    expect(ios).toMatchObject({
      tokens: ['abc'],
      platform: 1,
      topic: 'app.fivefold.student',
      data: { body: { path: '/homework/1' } },
    });
    expect([android.platform, android.topic, android.data.body]).toEqual([
      2,
      undefined,
      '{"path":"/homework/1"}',
    ]);
  });

  test.each([
    ['Unregistered', 'dead'],
    ['Requested entity was not found.', 'dead'],
    ['ServiceUnavailable', 'try again'],
  ])('a 200 that logs "%s" is "%s"', async (error, outcome) => {
    expect(await send('ios', [{ type: 'failed-push', token: '***', error }])).toBe(outcome);
  });
});
