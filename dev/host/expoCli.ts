import path from 'node:path';

export const EXPO_CLI_PATH = path.resolve('node_modules/expo/bin/cli');

/** Expo's commands then need no network, no Expo account and no DevTools download. */
export const OFFLINE_EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
