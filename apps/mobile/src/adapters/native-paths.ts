import { exists, unlink } from '@dr.pogodin/react-native-fs';

const FILE_SCHEME = 'file://';

export function toFileUri(absolutePath: string): string {
  return `${FILE_SCHEME}${absolutePath.split('/').map(encodeURIComponent).join('/')}`;
}

/** Also accepts a path, which the iOS photo picker returns. react-native-fs does not decode a URI itself. */
export function fromFileUri(uri: string): string {
  return uri.startsWith(FILE_SCHEME) ? decodeURIComponent(uri.slice(FILE_SCHEME.length)) : uri;
}

export function getParentPath(absolutePath: string): string {
  return absolutePath.slice(0, absolutePath.lastIndexOf('/'));
}

export async function deleteIfExists(absolutePath: string): Promise<void> {
  if (await exists(absolutePath)) {
    await unlink(absolutePath);
  }
}
