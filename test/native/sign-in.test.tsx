import { expect, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';

import { phoneWithServer, plainStorage, press, signOut, type } from './support/app';

const phone = phoneWithServer();

test('a new organiser signs in, has their token only in the keychain, and signs out', async () => {
  await phone.launch();
  const code = await phone.askForCode('912 345 678');
  await type('Sign-in code', code === '000000' ? '111111' : '000000');
  await screen.findByText(/4 tries left/);
  await type('Sign-in code', code);

  await press(/I organise cleanings/, 'radio');
  await type('Your name', 'Rita Lopes');
  await press('Get started');
  await screen.findByText('Harbour Loft');

  const { token, user } = JSON.parse((await SecureStore.getItemAsync('session')) ?? '');
  expect(user).toMatchObject({ phone: '+351912345678', name: 'Rita Lopes', role: 'organiser' });
  expect(await plainStorage()).not.toContain(token);

  await signOut();
  await waitFor(async () => expect(await SecureStore.getItemAsync('session')).toBeNull());
});
