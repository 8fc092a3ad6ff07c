import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Home Basis',
  slug: 'home-cost-basis-tracker',
  version: '1.0.0',
  scheme: 'homebasis',
  userInterfaceStyle: 'automatic',
  web: { name: 'Home Cost Basis Tracker', shortName: 'Home Basis', output: 'single' },
  plugins: [['expo-router', { root: 'src/app' }]],
};

export default config;
