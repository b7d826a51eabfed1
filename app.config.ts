import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Footing',
  slug: 'footing',
  scheme: 'footing',
  platforms: ['ios', 'android'],
  userInterfaceStyle: 'automatic',
};

export default config;
