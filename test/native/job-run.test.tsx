import { expect, jest, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';
import { launchCameraAsync } from 'expo-image-picker';

import { SAMPLE_PEOPLE } from '@/dev/samples/people';

import { phoneWithServer, plainStorage, press } from './support/app';
import { files } from './support/phone-files';

const phone = phoneWithServer();

function aimCamera() {
  const uri = 'file:///cache/shot.jpg';
  files.set(uri, 'a made bed');
  jest
    .mocked(launchCameraAsync)
    .mockResolvedValueOnce({ canceled: false, assets: [{ uri, width: 4, height: 3 }] });
}

test('a cleaner checks in, takes the required photo and finishes the job', async () => {
  await phone.launch();
  await phone.signIn(SAMPLE_PEOPLE.ines.phone);

  await press(/Harbour Loft/);
  await screen.findByText('4817');
  await press('Check in');
  await screen.findByText(/Checked in at .*, on site/);
  await press(/^4/, 'radio');

  await press('Next: Kitchen');
  await press(/Wipe the worktops/, 'checkbox');
  await press(/Empty the fridge/, 'checkbox');
  await press('Next: Bedroom');
  await press(/Vacuum the floor/, 'checkbox');
  aimCamera();
  await press('Photo: Make the bed');
  await screen.findByText(/Server time/);
  await press(/Make the bed/, 'checkbox');
  await screen.findByText('4 of 4 tasks');

  await press(/^Next: /);
  await press('Finish job');
  await screen.findByText('The organiser has been told that the place is ready.');
  await waitFor(() => expect([...files.keys()]).toEqual([]));
  expect(await plainStorage()).toContain('Make the bed');
  expect(await plainStorage()).not.toContain('"4817');
});
