import type { Directory } from 'expo-file-system';

/**
 * Percent-encodes every segment of `path`. expo-file-system's own join leaves `[`, `]` and `|`
 * as they are, and `java.net.URI` rejects those on Android.
 */
export function joinUri(directory: Directory, path: string): string {
  return directory.uri + path.split('/').map(encodeURIComponent).join('/');
}
