import type { ParseKeys } from 'i18next';
import { type ComponentType, createElement, type ReactElement, useEffect, useState } from 'react';

import type { TabLook } from '@/components/shell/tab-bar';
import { Spinner } from '@/components/spinner';

type AnyScreen = ComponentType<Record<string, unknown>>;
type LazyScreen = AnyScreen & { preload(): Promise<unknown> };

export interface ScreenRoute {
  /** The web address and deep link, with `:name` for a parameter. Other parameters go in the query. */
  path: string;
  /** Names the browser's tab. */
  title: ParseKeys;
  component: LazyScreen;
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

/**
 * A screen whose code is loaded when it is first opened. Its navigator gives it its props.
 * React's own `lazy` would hold each screen back for 300 ms, even where its code is already on the device.
 */
export function lazyScreen<Props>(load: () => Promise<ComponentType<Props>>): LazyScreen {
  let Loaded: AnyScreen | undefined;
  const preload = async (): Promise<AnyScreen> => (Loaded = (await load()) as AnyScreen);

  function Loader(props: Record<string, unknown>): ReactElement {
    const [{ Screen, error }, setOutcome] = useState<{ Screen?: AnyScreen; error?: unknown }>({
      Screen: Loaded,
    });

    useEffect(() => {
      if (Screen) return;
      preload().then(
        (component) => setOutcome({ Screen: component }),
        (reason: unknown) => setOutcome({ error: reason }),
      );
    }, [Screen]);

    if (error) throw error;
    return Screen ? createElement(Screen, props) : createElement(Spinner);
  }
  return Object.assign(Loader, { preload });
}
