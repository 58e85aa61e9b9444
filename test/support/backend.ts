import type { Profile } from '@/dev/api-client';
import { startScratchBackend } from '@/dev/scratch-backend';
import type { StageOptions } from '@/dev/staged-backend';

/** Monday morning in Europe, outside quiet hours. */
export const START = '2027-03-01T09:00:00.000Z';

let numbersGiven = 0;

/** A number that no other person in this test file has. */
export const newPhone = () => `+35191${String(2_000_000 + ++numbersGiven)}`;

export async function startBackend(options: StageOptions = {}) {
  const backend = await startScratchBackend({ now: START, ...options });
  return {
    ...backend,
    /** Signs in, by default as a new organiser. Pass `name: undefined` for somebody who has not given one yet. */
    signIn: (profile: Partial<Profile> = {}) =>
      backend.signIn({ phone: newPhone(), name: 'Olivia Hart', role: 'organiser', ...profile }),
    /** The texts sent to a number, sign-in codes aside. */
    textsTo: (phone: string) =>
      backend.sms.filter(({ to, text }) => to === phone && !/^\d{6} /.test(text)).map(({ text }) => text),
  };
}

export type TestBackend = Awaited<ReturnType<typeof startBackend>>;
