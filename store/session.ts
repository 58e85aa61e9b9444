import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { z } from 'zod';
import { create } from 'zustand';

import { send } from '@/api/client';
import { openOfflineCache, wipeCache } from '@/api/offline-cache';
import * as calls from '@/contract/accounts/calls';
import { type User, userShape } from '@/contract/accounts/shapes';
import { restartWhenRemoved } from '@/device/host';
import { secureStorage } from '@/device/secure-storage';

const SESSION_KEY = 'session';
const credentialsShape = z.object({ token: z.string(), user: userShape });
type Credentials = z.infer<typeof credentialsShape>;

interface Session {
  token: string | null;
  user: User | null;
  /** The organisation that this user last chose on this device. They may have left it since. */
  organisationId: string | null;
}

const signedOut: Session = { token: null, user: null, organisationId: null };

export const useSession = create<Session>(() => signedOut);

/** The user, for screens that only show while signed in. */
export function useUser(): User {
  const user = useSession((session) => session.user);
  if (!user) throw new Error('useUser is used while signed out.');
  return user;
}

/** How far the user has come, named for the screen that they start from. */
export function stageOf({ user }: Session): 'SignIn' | 'Welcome' | 'Home' {
  if (!user) return 'SignIn';
  return user.role && user.name ? 'Home' : 'Welcome';
}

function organisationKey(user: User): string {
  return `organisation.${user.id}`;
}

function remember(credentials: Credentials): Promise<void> {
  return secureStorage.setItem(SESSION_KEY, JSON.stringify(credentials));
}

async function enter({ token, user }: Credentials): Promise<void> {
  const [organisationId] = await Promise.all([
    AsyncStorage.getItem(organisationKey(user)),
    // Another release may have saved replies of another shape.
    openOfflineCache(`${user.id} ${Constants.expoConfig?.version}`),
  ]);
  useSession.setState({ token, user, organisationId });
}

/** Picks up the session of the last launch, without the network. One that cannot be read means signing in again. */
export async function restoreSession(): Promise<void> {
  // Without signal, nothing else tells this tab of a sign-out in another.
  restartWhenRemoved(SESSION_KEY);
  const saved = await secureStorage
    .getItem(SESSION_KEY)
    .then((text) => (text ? credentialsShape.parse(JSON.parse(text)) : null))
    .catch(() => null);
  if (saved) await enter(saved);
}

export async function startSession(credentials: Credentials): Promise<void> {
  await remember(credentials);
  await enter(credentials);
}

/** Takes in the signed-in user as the backend now has them. */
export async function updateUser(user: User): Promise<void> {
  const { token, user: known } = useSession.getState();
  if (!token || known?.id !== user.id) return;
  useSession.setState({ user });
  await remember({ token, user });
}

export function chooseOrganisation(organisationId: string): void {
  const { user } = useSession.getState();
  if (!user) return;
  useSession.setState({ organisationId });
  void AsyncStorage.setItem(organisationKey(user), organisationId);
}

/** Returns to sign-in and forgets what was read. Unsent work stays on the device for its user. */
export async function endSession(): Promise<void> {
  useSession.setState(signedOut);
  await Promise.all([secureStorage.removeItem(SESSION_KEY), wipeCache()]);
}

/** Also revokes the token, if the backend can be reached. Leaving never waits for that. */
export async function signOut(): Promise<void> {
  void Promise.allSettled([send(calls.signOut)]);
  await endSession();
}
