import type { ExpoConfig } from 'expo/config';

import { version } from '../package.json';

// Native settings belong to the installed build, which is made from the root's app.config.ts.
const config: ExpoConfig = {
  name: 'Hessa',
  slug: 'hessa',
  version,
  platforms: ['ios', 'web'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: '../assets/icon.png',
  web: { favicon: '../assets/icon.png' },
};

export default config;
