import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { connectApi } from '@/api/client';
import { errorSentence } from '@/api/errors';
import { reconnectNow } from '@/api/socket';
import { toast } from '@/components/toast';
import { checkConnectivity, watchConnectivity } from '@/device/connectivity';
import { deviceLanguage, i18n, showLanguage } from '@/store/language';
import { endSession, restoreSession, useSession } from '@/store/session';

import { tabs, tabsOfRole } from './navigation/routes';

function followDevice(apiAddress: string): void {
  onlineManager.setEventListener((setOnline) => watchConnectivity(apiAddress, setOnline));
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (state) => setFocused(state === 'active'));
    return () => subscription.remove();
  });
  for (const manager of [onlineManager, focusManager])
    manager.subscribe((isBack) => isBack && reconnectNow());
}

/** Wires the API to the session and the device, and loads what the first screen needs. It needs no signal. */
export async function start(apiAddress: string): Promise<void> {
  connectApi({
    address: apiAddress,
    token: () => useSession.getState().token,
    onSignedOut() {
      toast(i18n.t('server.refusals.signedOut'), { error: true });
      void endSession();
    },
    onContact: (reached) => (reached ? onlineManager.setOnline(true) : checkConnectivity()),
    onFailedWrite: (error, retry) => toast(errorSentence(i18n.t, error), { error: true, retry }),
  });
  followDevice(apiAddress);
  await restoreSession();

  const { user } = useSession.getState();
  await Promise.allSettled([
    user?.role && tabs[tabsOfRole[user.role][0]].component.preload(),
    showLanguage(user?.language ?? (await deviceLanguage())),
  ]);
}
