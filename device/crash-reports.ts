export { startSentry as startCrashReports } from './sentry';
