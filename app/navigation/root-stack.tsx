import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { withScreenBoundary } from '@/components/shell/screen-boundary';
import { stageOf, useSession } from '@/store/session';

import { lazyScreen } from './area';
import { RoleTabs } from './role-tabs';
import { type RootParams, screens } from './routes';

const Stack = createNativeStackNavigator<RootParams>();

const firstScreens = {
  SignIn: lazyScreen(async () => (await import('../sign-in/sign-in')).SignInScreen),
  Welcome: lazyScreen(async () => (await import('../sign-in/welcome')).WelcomeScreen),
  Home: RoleTabs,
};

export function RootStack(): ReactNode {
  const { t } = useTranslation();
  const stage = useSession(stageOf);

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={withScreenBoundary}>
      {/* The key closes every open screen when somebody signs in or out. */}
      <Stack.Group navigationKey={stage}>
        <Stack.Screen name={stage} component={firstScreens[stage]} />
        {screens
          .filter(([, { open }]) => open || stage === 'Home')
          .map(([name, { title, component }]) => (
            <Stack.Screen key={name} name={name} component={component} options={{ title: t(title) }} />
          ))}
      </Stack.Group>
    </Stack.Navigator>
  );
}
