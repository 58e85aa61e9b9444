import type { ParseKeys } from 'i18next';
import { type ComponentType, lazy } from 'react';

import type { TabLook } from '@/components/shell/tab-bar';

type AnyScreen = ComponentType<Record<string, unknown>>;

export interface ScreenRoute {
  /** The web address and deep link, with `:name` for a parameter. Other parameters go in the query. */
  path: string;
  /** Names the browser's tab. */
  title: ParseKeys;
  component: AnyScreen;
  /** Reads the parameters that are not text back from an address. */
  parse?: Record<string, (value: string) => unknown>;
  /** The paths of the screen's own tabs, below its path. */
  tabPaths?: Record<string, string>;
  /** Opens without signing in too. */
  open?: true;
}

export type TabRoute = Pick<ScreenRoute, 'path' | 'title' | 'component'> & TabLook;

/** One part of the product, as navigation sees it. `Params` has each screen's parameters by its name. */
export interface Area<Params, Tab extends string = never> {
  screens: Record<keyof Params, ScreenRoute>;
  tabs: Record<Tab, TabRoute>;
  /** Mounted over the screens for as long as somebody is signed in: a banner, or work in the background. */
  WhileSignedIn?: ComponentType;
}

/** A screen whose code is loaded when it is first opened. Its navigator gives it its props. */
export function lazyScreen<Props>(load: () => Promise<ComponentType<Props>>): AnyScreen {
  return lazy(async () => ({ default: (await load()) as AnyScreen }));
}
