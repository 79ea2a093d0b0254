import { expect, test } from '@jest/globals';
import { act, screen, waitFor } from '@testing-library/react-native';
import { openSettings } from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { Platform, RefreshControl } from 'react-native';
import { installApp, press, signIn, type } from './phone';

async function openFromMenu(section) {
  const app = await installApp();
  await signIn();
  await press('Menu', 'link');
  await press(new RegExp(section));
  return app;
}

test('a task takes its date from the system’s picker, and can be ticked', async () => {
  const { data } = await openFromMenu('Calendar');
  await press('Add a task on this day');
  await type('Title', 'Read chapter 3');
  await press(/^Due date/);
  await act(() =>
    screen.getByTestId('day-picker').props.onValueChange({}, new Date(2031, 2, 10, 23, 30)),
  );
  await press('Save');
  await waitFor(() =>
    expect(Object.values(data.tasks)).toMatchObject([
      { title: 'Read chapter 3', dueAt: '2031-03-10T12:00:00.000Z' },
    ]),
  );

  await press('Go back');
  await press(/Planner/);
  await press('Read chapter 3', 'checkbox');
  await waitFor(() => expect(Object.values(data.tasks)).toMatchObject([{ done: true }]));
});

test('a revision topic is added and reviewed', async () => {
  await openFromMenu('Revision');
  await press('Add topic');
  await type('Subject', 'Biology');
  await type('Topic', 'Enzymes');
  await press('Save');
  await press('Reviewed today');
  await press('Save');
  expect(await screen.findByText('You’re up to date')).toBeTruthy();
});

test('an activity takes a reflection and is completed', async () => {
  const { data } = await openFromMenu('Activities');
  await press('Have a go');
  await type('What were your three moments?', 'Baking');
  await press('Mark complete');
  await waitFor(() =>
    expect(data.progress['follow-the-clues']).toMatchObject({
      state: 'complete',
      responses: ['Baking', '', ''],
    }),
  );
});

test('homework is marked and earns XP', async () => {
  await openFromMenu('Assignments');
  await press(/Sums/);
  await type('Your answer', '4');
  await press('Check my answer');
  await press('Finish');
  expect(await screen.findByText('You earned 10 XP')).toBeTruthy();
});

async function turnNotificationsOn(granted) {
  Notifications.requestPermissionsAsync.mockResolvedValue({ granted });
  const toggle = await screen.findByLabelText('Allow notifications');
  await act(async () => toggle.props.onChange({ nativeEvent: { value: true } }));
}

test('a refused permission offers the system’s settings; a granted one registers the device', async () => {
  const { data } = await openFromMenu('Settings');
  data.gateway = true;
  await turnNotificationsOn(false);
  await press('Open system settings');
  expect([openSettings.mock.calls.length, data.profile.notificationsEnabled]).toEqual([1, false]);

  await turnNotificationsOn(true);
  await waitFor(() =>
    expect(data.devices).toEqual([{ token: 'device-token', platform: Platform.OS }]),
  );
});

test('with no gateway, what a sync finds becomes a local notification', async () => {
  const { data } = await openFromMenu('Settings');
  await turnNotificationsOn(true);
  data.comments.push({ ...data.comments[0], id: 'second' });
  await act(() => screen.UNSAFE_getAllByType(RefreshControl).at(-1).props.onRefresh());
  expect(Notifications.scheduleNotificationAsync.mock.calls).toMatchObject([
    [{ content: { title: 'New comment', data: { path: '/comments/second' } } }],
  ]);
});

test('a tap on a notification launches the app at its item', async () => {
  const { restart } = await openFromMenu('Settings');
  Notifications.getLastNotificationResponse.mockReturnValueOnce({
    notification: { request: { content: { data: { path: '/comments/comment' } } } },
  });
  await restart();
  expect(await screen.findByText('Comment from')).toBeTruthy();
});
