import type { ConfigPlugin } from 'expo/config-plugins';

export const withMaps: ConfigPlugin = (config) => config;
