import { expect, jest, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import type * as ImagePicker from 'expo-image-picker';
import type * as Location from 'expo-location';
import { Linking } from 'react-native';

import { SAMPLE_PEOPLE } from '@/dev/samples/people';
import { shoot } from '@/device/camera';
import { locate } from '@/device/location';

import { phoneWithServer, press } from './support/app';
import { files } from './support/phone-files';

jest.mock('expo-image-picker', () => ({
  CameraType: { back: 'back' },
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
  launchCameraAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));
jest.mock('expo-location', () => ({
  ...jest.requireActual<object>('expo-location'),
  getForegroundPermissionsAsync: async () => ({ granted: false }),
  requestForegroundPermissionsAsync: jest.fn(async () => ({ status: 'denied' })),
  getCurrentPositionAsync: jest.fn(() => new Promise(() => undefined)),
}));

const camera = jest.mocked(jest.requireMock<typeof ImagePicker>('expo-image-picker'));
const location = jest.mocked(jest.requireMock<typeof Location>('expo-location'));
const phone = phoneWithServer();

test('a job goes on through denied permissions, and through the app being ended behind the camera', async () => {
  await phone.launch();
  await phone.signIn(SAMPLE_PEOPLE.ines.phone);
  await press(/Harbour Loft/);
  await press('Check in');
  await screen.findByText(/Checked in at .*, no location/);

  camera.requestCameraPermissionsAsync.mockResolvedValueOnce({
    granted: false,
  } as ImagePicker.PermissionResponse);
  await press('Add photo');
  await press('Open settings');

  const opened = new Promise((resolve) =>
    camera.launchCameraAsync.mockImplementationOnce(() => new Promise(() => resolve(true))),
  );
  await press('Add photo');
  await opened;
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  screen.unmount();

  const uri = 'file:///cache/shot.jpg';
  files.set(uri, 'an untidy sofa');
  camera.getPendingResultAsync.mockResolvedValueOnce({
    canceled: false,
    assets: [{ uri, width: 4, height: 3 }],
  });
  await phone.launch();
  await press(/Harbour Loft/);
  await screen.findByText('Photos before you start');
  await screen.findByText(/Server time/);
});

test('a position that takes over ten seconds is given up', async () => {
  jest.useFakeTimers();
  location.requestForegroundPermissionsAsync.mockResolvedValueOnce({
    status: 'granted',
  } as Location.PermissionResponse);
  const answered = jest.fn();
  void locate().then(answered);

  await jest.advanceTimersByTimeAsync(9999);
  expect(answered).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(answered).toHaveBeenCalledWith({ position: null, problem: 'unavailable' });
  jest.useRealTimers();
});

test('with precise location off, a position serves for a home area and not for a check-in', async () => {
  location.requestForegroundPermissionsAsync.mockResolvedValue({
    status: 'granted',
  } as Location.PermissionResponse);
  location.getCurrentPositionAsync.mockResolvedValue({
    coords: { latitude: 38.72, longitude: -9.13, accuracy: 2000 },
  } as Location.LocationObject);

  expect(await locate()).toEqual({ position: null, problem: 'unavailable' });
  expect(await locate({ withinMetres: Infinity })).toEqual({ position: { lat: 38.72, lng: -9.13 } });
});

test('refusing storage to an old Android’s camera counts as refusing the camera', async () => {
  camera.launchCameraAsync.mockRejectedValueOnce({ code: 'ERR_USER_REJECTED_PERMISSIONS' });
  expect(await shoot('photo')).toBe('denied');
});
