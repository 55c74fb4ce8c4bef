// Expo compiles only the config file that it loads, not that file's TypeScript imports.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import appConfig from '../app.config';

// Asset paths are relative to the Expo root, which is this directory.
const config: ExpoConfig = {
  ...JSON.parse(JSON.stringify(appConfig).replaceAll('"./assets/', '"../assets/')),
  platforms: ['ios', 'android', 'web'],
};

export default config;
