import type { Locator } from '@playwright/test';

import { aPhoto } from '../../support/job-runs';

/** Taps a button that opens the camera, and hands over what the camera took. */
export async function takePhoto(button: Locator, content?: Buffer) {
  const [camera] = await Promise.all([button.page().waitForEvent('filechooser'), button.click()]);
  const buffer = content ?? (await aPhoto());
  await camera.setFiles({ name: 'shot.jpg', mimeType: 'image/jpeg', buffer });
  return buffer;
}
