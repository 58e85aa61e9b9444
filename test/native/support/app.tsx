import { fork } from 'node:child_process';
import { once } from 'node:events';

import { afterAll, beforeAll } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';

import { createApp } from '@/app/app';

/** A Wednesday morning in Lisbon. */
const NOW = '2027-03-10T10:40:00.000Z';

// Only the date is moved. Timers stay real, since the server answers in real time.
const realNow = Date.now;
const shift = Date.parse(NOW) - realNow();
Date.now = () => realNow() + shift;
globalThis.Date = new Proxy(Date, {
  construct: (target, given, subclass) =>
    Reflect.construct(target, given.length ? given : [Date.now()], subclass),
});

// A screen's code is compiled when it is first opened.
configure({ asyncUtilTimeout: 30_000 });

// Timers, replies and the socket update screens between a test's steps.
beforeAll(() => void Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false }));

export async function press(name: string | RegExp, role = 'button') {
  const matches = await screen.findAllByRole(role, { name });
  // The last is on top, where a sheet repeats a button of the screen under it.
  await act(async () => matches.slice(-1).forEach((element) => fireEvent.press(element)));
}

export async function type(label: string | RegExp, text: string) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

export async function signOut() {
  await press('Settings', 'tab');
  await press('Sign out');
  await screen.findByText('Sign out?');
  await press('Sign out');
  await screen.findByLabelText('Mobile number');
}

/** All that the phone stores outside its keychain. */
export async function plainStorage() {
  return (await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())).join();
}

/** A phone with the app, and an in-memory server, for this test file. */
export function phoneWithServer() {
  const server = fork('test/native/support/server-process.ts', [NOW], { execArgv: ['--import', 'tsx'] });
  server.on('exit', (code) => code && server.emit('error', new Error('The in-memory server stopped.')));
  const nextMessage = async () => String((await once(server, 'message'))[0]);
  const address = nextMessage();

  afterAll(() => server.disconnect());

  async function launch() {
    const App = createApp({ apiAddress: await address });
    render(<App />);
  }

  async function askForCode(phone: string) {
    await type('Mobile number', phone);
    const code = nextMessage();
    await press('Send me a code');
    return code;
  }

  return {
    launch,
    askForCode,
    signIn: async (phone: string) => type('Sign-in code', await askForCode(phone)),
  };
}
