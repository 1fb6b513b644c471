import type { Directory } from 'expo-file-system';

/**
 * Percent-encodes every segment of `path`. expo-file-system's own join leaves `[`, `]` and `|`
 * as they are, and `java.net.URI` rejects those on Android.
 */
export function joinUri(directory: Directory, path: string): string {
  const segments = path.split('/').map(encodeURIComponent);
  return [directory.uri.replace(/\/$/, ''), ...segments].join('/');
}
