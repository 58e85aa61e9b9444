import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { refreshTopics } from '@/api/cache';
import { send, upload } from '@/api/client';
import * as calls from '@/contract/calls';
import type { ProfileInput } from '@/contract/recruiting/shapes';
import type { ChosenPortrait } from '@/device/portrait';
import { updateUser, useUser } from '@/store/session';

/** Undefined keeps the photo as it is, and null removes it. */
export type PhotoChange = ChosenPortrait | null | undefined;

interface Answers {
  name: string;
  /** Left out by somebody who skips the rest. */
  profile?: ProfileInput;
  photo?: PhotoChange;
}

/** Saves all that the wizard asked. Each step can be repeated, so after a failure it is simply run again. */
export function useSaveProfile(): UseMutationResult<void, Error, Answers> {
  const user = useUser();
  return useMutation({
    async mutationFn({ name, profile, photo }: Answers) {
      if (name !== user.name) await updateUser(await send(calls.updateAccount, { body: { name } }));
      if (!profile) return;
      await send(calls.saveCleanerProfile, { body: profile });
      if (photo) await upload(calls.uploadProfilePhoto, {}, { form: photo.form });
      if (photo === null) await send(calls.removeProfilePhoto);
    },
    onSettled: () => void refreshTopics(calls.saveCleanerProfile.topics),
  });
}
