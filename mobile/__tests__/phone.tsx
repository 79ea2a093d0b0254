import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { LOGIN, memoryApi } from '@fivefold/test/memoryApi';
import createApp from '../App';
// Loaded here, so that no test waits for it to compile.
import '../navigation/SignedInApp';
import { devicePush } from '../services/push/devicePush';

configure({ asyncUtilTimeout: 15_000 });

export async function press(name, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

export async function type(label, text) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

/** The whole app on a fresh phone, against the in-memory server. */
export async function installApp() {
  await AsyncStorage.clear();
  const { api, data } = memoryApi();
  async function launch() {
    const App = createApp({ api, push: devicePush });
    render(<App />);
    await act(async () => undefined);
  }
  await launch();
  return {
    data,
    async restart() {
      screen.unmount();
      await launch();
    },
  };
}

export async function signIn(password = LOGIN.password) {
  await type('School email', LOGIN.email);
  await type('Password', password);
  await press('Sign in');
}
