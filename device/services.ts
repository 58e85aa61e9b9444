import { createContext, use } from 'react';

import type { Notifier } from './notifier';

export interface CrashReporter {
  /** For an error that no code handled, and that only the error boundary kept from closing the app. */
  report(error: unknown): void;
}

/** All that the app takes from the outside world. An entry point hands these in. */
export interface Services {
  /** The backend's origin, such as `https://stayswept.example`. */
  apiAddress: string;
  crashReporter?: CrashReporter;
  notifier?: Notifier;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices is used outside the app.');
  return services;
}
