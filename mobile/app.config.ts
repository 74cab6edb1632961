import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const config: ExpoConfig = {
  name: 'Thereby',
  slug: 'thereby',
  version,
  platforms: ['ios', 'android'],
  userInterfaceStyle: 'automatic',
};

export default config;
