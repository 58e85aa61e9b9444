import {
  DefaultTheme,
  NavigationContainer,
  type Theme,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactElement, useEffect, useMemo, useRef } from 'react';

import { useTheme } from '@/components/theme';
import { useServices } from '@/device/services';
import { stageOf, useSession } from '@/store/session';

import { linkingFor, takePostponedLink } from './linking';
import { RootStack } from './root-stack';
import type { RootParams } from './routes';
import { SignedIn } from './signed-in';

const documentTitle = {
  formatter: (options?: { title?: string }): string =>
    options?.title ? `${options.title} · Stayswept` : 'Stayswept',
};

function useNavigationTheme(): Theme {
  const { scheme, color } = useTheme();
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: { ...DefaultTheme.colors, background: color.page, card: color.surface },
    }),
    [scheme, color],
  );
}

export function Navigation(): ReactElement {
  const { apiAddress } = useServices();
  const linking = useMemo(() => linkingFor(apiAddress), [apiAddress]);
  const navigation = useNavigationContainerRef<RootParams>();
  const token = useSession((session) => session.token);
  const stage = useSession(stageOf);
  const lastStage = useRef(stage);

  useEffect(() => {
    const cameFrom = lastStage.current;
    lastStage.current = stage;
    if (stage !== 'Home') return;
    const link = takePostponedLink();
    if (link) navigation.resetRoot(link);
    else if (cameFrom === 'Welcome' && useSession.getState().user?.role === 'cleaner')
      navigation.navigate('CleanerProfile');
  }, [stage, navigation]);

  return (
    <NavigationContainer
      ref={navigation}
      linking={linking}
      theme={useNavigationTheme()}
      documentTitle={documentTitle}
      onReady={hideSplashScreen}
    >
      <RootStack />
      {stage === 'Home' && token ? <SignedIn token={token} /> : null}
    </NavigationContainer>
  );
}
