import { afterEach, expect, jest, test } from '@jest/globals';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Picker } from '@react-native-picker/picker';
import { QueryClient, QueryClientProvider, useQuery } from '@tanstack/react-query';
import { act, fireEvent, fireEventAsync, render, screen, within } from '@testing-library/react-native';
import { useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { Modal, Platform } from 'react-native';
import { z } from 'zod';

import { ActionMenu } from '@/components/action-menu';
import { ConfirmHost } from '@/components/confirm';
import { DateField, TimeField } from '@/components/fields/date-time-fields';
import { NumberField } from '@/components/fields/number-field';
import { PhoneField } from '@/components/fields/phone-field';
import { PickerField } from '@/components/fields/picker-field';
import { useZodForm } from '@/components/fields/use-zod-form';
import { FormSheet } from '@/components/form-sheet';
import { QueryState } from '@/components/query-state';
import { Text } from '@/components/text';
import { toast, ToastHost } from '@/components/toast';
import { phoneNumber } from '@/contract/accounts/phone';
import { clockTime, day } from '@/contract/shapes';
import { i18n } from '@/store/language';

const shape = z.object({ phone: phoneNumber, amount: z.number(), weeks: z.number(), day, time: clockTime });
const START = { phone: '+351912345678', amount: 2, weeks: 1, day: '2027-03-10', time: '11:00' };
const WEEKS = [
  { value: 1, label: 'Weekly' },
  { value: 2, label: 'Fortnightly' },
];

function Form({ onClose }: { onClose: () => void }) {
  const { control, handleSubmit, formState } = useZodForm(shape, START);
  const save = handleSubmit((values) => toast(Object.values(values).join(' ')));
  return (
    <FormSheet
      title="Details"
      dirty={formState.isDirty}
      saving={{ isPending: false, error: null }}
      onSubmit={save}
      onClose={onClose}
    >
      <PhoneField control={control} name="phone" label="Phone" />
      <NumberField control={control} name="amount" label="Amount" />
      <PickerField control={control} name="weeks" label="How often" options={WEEKS} />
      <DateField control={control} name="day" label="Day" />
      <TimeField control={control} name="time" label="Time" />
    </FormSheet>
  );
}

function MenuAndForm() {
  const [editing, setEditing] = useState(false);
  return (
    <I18nextProvider i18n={i18n}>
      <ActionMenu
        title="Menu"
        actions={[{ label: 'Edit', icon: 'create', onPress: () => setEditing(true) }]}
      />
      {editing && <Form onClose={() => setEditing(false)} />}
      <ToastHost />
      <ConfirmHost />
    </I18nextProvider>
  );
}

async function press(name: string | RegExp, role = 'button') {
  await fireEventAsync.press(await screen.findByRole(role, { name }));
}

async function openForm() {
  render(<MenuAndForm />);
  await press('More actions');
  await press('Edit');
  await screen.findByText('Details', {}, { timeout: 30_000 });
}

async function pickMoment(field: RegExp, moment: Date) {
  await press(field);
  const event = { nativeEvent: { timestamp: moment.getTime(), utcOffset: 0 } };
  if (Platform.OS === 'android') {
    await act(async () =>
      jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0].onValueChange?.(event, moment),
    );
  } else {
    fireEvent(screen.UNSAFE_getByProps({ themeVariant: 'light' }), 'valueChange', event, moment);
    await press('Done');
  }
}

afterEach(() => void jest.useRealTimers());

test('the phone’s own pickers and keypads fill a form', async () => {
  await openForm();
  fireEvent.changeText(screen.getByLabelText('Phone'), '0151 23456789');
  await press('Country: Portugal');
  fireEvent.changeText(screen.getByLabelText('Search'), 'germ');
  await press(/Germany/, 'radio');
  fireEvent.changeText(screen.getByLabelText('Amount'), '1,5');

  if (Platform.OS === 'ios') await press('How often, Weekly');
  fireEvent(screen.UNSAFE_getByType(Picker), 'valueChange', 1, 1);
  if (Platform.OS === 'ios') await press('Done');

  await pickMoment(/^Day/, new Date(2027, 2, 28, 23, 30));
  await pickMoment(/^Time/, new Date(2024, 0, 10, 2, 30));
  await press('Save');

  expect(await screen.findByText('+4915123456789 1.5 2 2027-03-28 02:30')).toBeTruthy();
});

test('the back button asks before a sheet’s text is lost, from inside that sheet', async () => {
  await openForm();
  const sheet = screen.UNSAFE_getByType(Modal);
  await act(async () => fireEvent.changeText(screen.getByLabelText('Amount'), '7'));

  act(() => void sheet.props.onRequestClose());
  expect(await within(sheet).findAllByText('Discard your changes?')).toHaveLength(1);
  await press('Keep editing');
  expect(screen.getByDisplayValue('7')).toBeTruthy();

  act(() => void sheet.props.onRequestClose());
  await press('Discard');
  expect(screen.UNSAFE_queryAllByType(Modal)).toEqual([]);
});

test('a read that hangs offers a retry after ten seconds, which makes a new call', async () => {
  jest.useFakeTimers();
  const queryFn = jest.fn(async () => 'Loaded').mockReturnValueOnce(new Promise(() => {}));
  const Reader = () => (
    <QueryState query={useQuery({ queryKey: ['slow'], queryFn })}>{(data) => <Text>{data}</Text>}</QueryState>
  );
  render(
    <QueryClientProvider client={new QueryClient()}>
      <Reader />
    </QueryClientProvider>,
  );

  await act(() => jest.advanceTimersByTimeAsync(9_000));
  expect(screen.queryByText('Try again')).toBeNull();
  await act(() => jest.advanceTimersByTimeAsync(1_000));
  fireEvent.press(screen.getByText('Try again'));
  expect(await screen.findByText('Loaded')).toBeTruthy();
});
