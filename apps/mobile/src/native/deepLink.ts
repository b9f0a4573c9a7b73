import * as Linking from 'expo-linking';

/** `path` is already percent-encoded, and `createURL(path)` would encode it again. */
export function createDeepLink(path: string): string {
  return Linking.createURL('') + path;
}
