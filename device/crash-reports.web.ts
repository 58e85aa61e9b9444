import type { CrashReporter } from './services';

/** Sentry is large, so a browser downloads it beside the first screen and not before it. */
export function startCrashReports(dsn: string): CrashReporter {
  const started = import('./sentry').then(({ startSentry }) => startSentry(dsn));
  return { report: (error) => void started.then((reporter) => reporter.report(error)) };
}
