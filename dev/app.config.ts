import type { ExpoConfig } from 'expo/config';

import { version } from '../package.json';

const config: ExpoConfig = {
  name: 'Trilobite Way',
  slug: 'trilobite-way-preview',
  version,
  platforms: ['web'],
  userInterfaceStyle: 'automatic',
  experiments: { reactCompiler: true },
};

export default config;
