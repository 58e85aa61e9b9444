import '@/device/polyfills';
import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';

import { createApp } from '@/app/app';

import { localNotifier } from './local-notifier';

// The dev backend runs on the machine that served this bundle, so a phone on the same network finds it too.
const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri ?? location.host}`);
const port = process.env.EXPO_PUBLIC_DEV_API_PORT ?? '3000';

registerRootComponent(createApp({ apiAddress: `http://${hostname}:${port}`, notifier: localNotifier() }));
