import Constants from 'expo-constants';

/** The backend that this build was made for. */
export function apiAddress(): string {
  const address: unknown = Constants.expoConfig?.extra?.apiAddress;
  if (typeof address !== 'string') throw new Error('This app was built without API_URL.');
  return address;
}

/** An installed app already has all of its code. */
export function keepAppForOffline(): void {}

/** A phone's screen reader takes its language from the system. */
export function declareLanguage(_language: string): void {}

/** A screen that failed can be drawn again without a restart. */
export function restartIfNeeded(): void {}

/** A phone runs one copy of the app, so nothing else removes what it has stored. */
export function restartWhenRemoved(_key: string): void {}
