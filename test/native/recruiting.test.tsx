import { randomUUID } from 'node:crypto';

import { afterAll, expect, jest, test } from '@jest/globals';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { I18nextProvider } from 'react-i18next';
import MapView, { Marker } from 'react-native-maps';

import { queryClient } from '@/api/cache';
import { ChatChannel } from '@/api/chat';
import { connectApi } from '@/api/client';
import { ThreadScreen } from '@/app/account/thread';
import { NearbyMap } from '@/components/recruiting/nearby-map';
import { OpeningCard } from '@/components/recruiting/opening-card';
import { pathOf } from '@/contract/call';
import * as calls from '@/contract/calls';
import { i18n, showLanguage } from '@/store/language';
import { useSession } from '@/store/session';

import { press, type } from './support/app';
import { chatEmitter, serveReplies } from './support/chat-emitter';

jest.mock('expo-constants', () => ({ expoConfig: { extra: {} } }));
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Circle: 'Circle',
  Marker: 'Marker',
  PROVIDER_GOOGLE: 'google',
}));

const [threadId, userId] = [randomUUID(), randomUUID()];
const NOW = new Date().toISOString();
const OPENING = {
  id: randomUUID(),
  organisationName: 'Tagus Stays',
  town: 'Sintra',
  kind: 'rental',
  bedrooms: 3,
  bathrooms: 2,
  distanceKm: 12,
  message: '',
  createdAt: NOW,
  threadId: null,
} as const;
const THREAD = {
  id: threadId,
  side: 'cleaner',
  name: 'Tagus Stays',
  photoPath: null,
  request: { place: 'Sintra', message: '' },
  managerName: null,
  state: 'open',
  unread: 0,
  lastText: null,
  activeAt: NOW,
};

const server = serveReplies({
  [pathOf(calls.getThread, { threadId })]: THREAD,
  [pathOf(calls.listMessages, { threadId })]: { messages: [], next: null },
});

afterAll(async () => {
  queryClient.clear();
  (await server).close();
});

const wrapper = ({ children }) => (
  <I18nextProvider i18n={i18n}>
    <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
  </I18nextProvider>
);

test('“interested” opens a chat, which keeps a failed message and joins again after a gap', async () => {
  const emitter = chatEmitter(threadId, { senderId: userId, senderName: 'Inês' });
  const Stack = createNativeStackNavigator();
  const [onSignedOut, onContact, onFailedWrite] = [jest.fn(), jest.fn(), jest.fn()];
  connectApi({ address: (await server).address, token: () => null, onSignedOut, onContact, onFailedWrite });
  useSession.setState({
    user: { id: userId, phone: '', name: 'Inês', role: 'cleaner', language: 'en', email: null },
  });
  await showLanguage('en');
  render(
    <ChatChannel value={emitter.channel}>
      <NavigationContainer>
        <Stack.Navigator>
          <Stack.Screen name="FindJobs">{() => <OpeningCard opening={OPENING} />}</Stack.Screen>
          <Stack.Screen name="Thread" component={ThreadScreen} />
        </Stack.Navigator>
      </NavigationContainer>
    </ChatChannel>,
    { wrapper },
  );

  await press('I’m interested');
  await screen.findByText('No messages yet. Say hello.');
  emitter.disconnect();
  await type('Message', 'Good morning');
  await press('Send');
  await screen.findByText('Not sent');

  await act(async () => emitter.reconnect());
  await press('Try again');
  await act(async () => void emitter.answer('Good morning to you'));
  await screen.findByText(/^Former member/);
  expect(screen.getAllByText(/^Good morning/)).toHaveLength(2);
  expect(screen.queryByText('Not sent')).toBeNull();
  expect(emitter.texts()).toEqual(['Good morning', 'Good morning to you']);
});

test('Google’s map is drawn only in a build that has its key', async () => {
  await showLanguage('en');
  const cleaners = [{ id: userId, name: 'Inês', lat: 38.76, lng: -9.25 }];
  const map = () => <NearbyMap centre={{ lat: 38.8, lng: -9.38 }} radiusKm={20} cleaners={cleaners} />;
  render(map(), { wrapper });
  expect(screen.UNSAFE_queryByType(MapView)).toBeNull();
  expect(screen.getByLabelText('Map of the cleaners around the property')).toBeTruthy();

  Constants.expoConfig.extra.hasMapsKey = true;
  screen.rerender(map());
  expect(screen.UNSAFE_getAllByType(Marker).map(({ props }) => props.coordinate.latitude)).toEqual([
    38.8, 38.76,
  ]);
});
