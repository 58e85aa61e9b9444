import './device/polyfills';

import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';

import { createApp } from './app/app';
import { startCrashReports } from './device/crash-reports';
import { apiAddress, keepAppForOffline } from './device/host';

const sentryDsn: unknown = Constants.expoConfig?.extra?.sentryDsn;
const crashReporter = typeof sentryDsn === 'string' ? startCrashReports(sentryDsn) : undefined;

keepAppForOffline();
registerRootComponent(createApp({ apiAddress: apiAddress(), crashReporter }));
