import type { ConfigPlugin } from 'expo/config-plugins';

export const withSystemFeatures: ConfigPlugin = (config) => config;
