import { expect, jest, test } from '@jest/globals';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { SAMPLE_PEOPLE } from '@/dev/samples/people';

import { phoneWithServer, press, signOut, type } from './support/app';

const phone = phoneWithServer();

/** Android opens a dialog of the system's, and iOS a wheel in a sheet. */
async function pick(field: RegExp, date: Date) {
  const event = { nativeEvent: { timestamp: date.getTime(), utcOffset: 0 } };
  await press(field);
  if (Platform.OS === 'android') {
    await act(async () =>
      jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0].onValueChange?.(event, date),
    );
  } else {
    fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', event, date);
    await press('Done');
  }
}

test('a cleaner proposes a time with the phone’s pickers and accepts another offer, and the owner approves', async () => {
  await phone.launch();
  await phone.signIn(SAMPLE_PEOPLE.ines.phone);

  await press(/Garden Studio/);
  await press('Propose a date');
  await pick(/^Date,/, new Date(2027, 2, 13, 12));
  await pick(/^Start time,/, new Date(2027, 0, 1, 9, 15));
  await type('Note (optional)', 'I am away on Friday.');
  await press('Send proposal');
  await screen.findByRole('button', { name: 'Withdraw' });

  await press('Back');
  await screen.findByRole('tab', { name: 'Today, 1 waiting' });
  await press('Accept');
  await screen.findByText('Job accepted');

  await signOut();
  await phone.signIn(SAMPLE_PEOPLE.owner.phone);
  await press(/Friday 12 March/, 'radio');
  await press(/Garden Studio/);
  await screen.findByText(/I am away on Friday/);
  await press('Approve');
  await screen.findByText('Accepted');
  expect(screen.getAllByText(/13 March.*09:15/)).not.toEqual([]);
});
