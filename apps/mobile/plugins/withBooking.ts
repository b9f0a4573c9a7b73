import type { ConfigPlugin } from 'expo/config-plugins';

export const withBooking: ConfigPlugin = (config) => config;
