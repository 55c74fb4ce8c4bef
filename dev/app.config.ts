import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = { name: 'Esen', slug: 'esen', web: { bundler: 'metro' } };

export default config;
