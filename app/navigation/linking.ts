import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import { createURL } from 'expo-linking';

import { stageOf, useSession } from '@/store/session';

import { type RootParams, screens, tabs } from './routes';

type LinkedState = NonNullable<ReturnType<typeof getStateFromPath>>;

const config = {
  // The tabs lie under every linked screen, so that its back arrow leads somewhere.
  initialRouteName: 'Home',
  screens: {
    SignIn: 'sign-in',
    Welcome: 'welcome',
    Home: {
      path: '',
      screens: Object.fromEntries(Object.entries(tabs).map(([name, { path }]) => [name, path])),
    },
    ...Object.fromEntries(
      screens.map(([name, { path, parse, tabPaths }]) => [name, { path, parse, screens: tabPaths }]),
    ),
  },
} as const;

/** Where a link led that was opened before signing in. */
let postponed: LinkedState | undefined;

function stateOfLink(path: string): LinkedState | undefined {
  const state = getStateFromPath<RootParams>(path, config);
  const target = state?.routes.at(-1);
  const stage = stageOf(useSession.getState());
  if (!target || target.name === 'SignIn' || target.name === 'Welcome') return { routes: [{ name: stage }] };
  if (stage === 'Home') return state;
  if (screens.some(([name, { open }]) => open && name === target.name))
    return { routes: [{ name: stage }, target] };

  if (target.name !== 'Home' || target.state) postponed = state;
  // The browser keeps the link as its address, so that it survives a reload while the user fetches the code.
  return { routes: [{ name: stage, path }] };
}

export function takePostponedLink(): LinkedState | undefined {
  const state = postponed;
  postponed = undefined;
  return state;
}

export function linkingFor(apiAddress: string): LinkingOptions<RootParams> {
  return { prefixes: [createURL('/'), 'stayswept://', apiAddress], config, getStateFromPath: stateOfLink };
}
