// Expo compiles only this file. The hook lets it import other TypeScript files.
import 'tsx/cjs';

import { getDefaultConfig } from 'expo/metro-config';

import { readBuildSettings } from './src/platform/buildSettings';

// Fails the bundling on an invalid setting. app.config.ts cannot: `expo export` evaluates it
// before it loads .env files and sets NODE_ENV.
readBuildSettings();

export default getDefaultConfig(__dirname);
