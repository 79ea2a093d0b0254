import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { printAsync } from 'expo-print';
import { installApp, press, signIn } from './phone';

test('a student signs in, answers, submits, and prints the Report', async () => {
  await installApp();
  await signIn('wrong');
  await screen.findByText('Email or password incorrect');
  await signIn();
  await press('Start the questionnaire');
  await press('Start');
  for (let statement = 1; statement <= 30; statement++) {
    await press('Strongly agree', 'radio');
    await press('Next');
  }
  await press('Submit');
  await press('Yes, submit');
  await screen.findByLabelText(/^Vision 10 out of 10/);
  await press('Print or save as PDF');
  expect(printAsync).toHaveBeenCalledWith({ html: expect.stringContaining('Maya Okafor') });
});

test('an answer given offline is there after a restart', async () => {
  const { data, restart } = await installApp();
  await signIn();
  await press('Start the questionnaire');
  data.online = false;
  await press('Start');
  await press('Agree', 'radio');
  await screen.findByText('Saved on this device');
  await restart();
  expect(await screen.findByText('1/30')).toBeTruthy();
});

test('a student taken off the roster meets No Access at the next launch', async () => {
  const { data, restart } = await installApp();
  await signIn();
  await screen.findByText('Latest scores');
  data.profile.rostered = false;
  await restart();
  expect(await screen.findByText('Contact your teacher or programme lead')).toBeTruthy();
});
