import * as Sentry from '@sentry/react-native';

import { scrubEvent } from './scrub';
import type { CrashReporter } from './services';

export function startSentry(dsn: string): CrashReporter {
  Sentry.init({
    dsn,
    sendDefaultPii: false,
    sendClientReports: false,
    enableAutoSessionTracking: false,
    enableAutoPerformanceTracing: false,
    enableAppHangTracking: false,
    enableCaptureFailedRequests: false,
    // A native crash is sent without passing `beforeSend`, with the addresses that the native SDK noted.
    maxBreadcrumbs: 0,
    beforeSend: scrubEvent,
  });
  return { report: (error) => void Sentry.captureException(error) };
}
