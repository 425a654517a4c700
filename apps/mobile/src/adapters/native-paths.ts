import { CachesDirectoryPath, copyFile, exists, mkdir, unlink } from '@dr.pogodin/react-native-fs';

const FILE_SCHEME = 'file://';

export function toFileUri(absolutePath: string): string {
  return `${FILE_SCHEME}${absolutePath.split('/').map(encodeURIComponent).join('/')}`;
}

/** Also accepts a path, which the iOS photo picker returns. react-native-fs does not decode a URI itself. */
export function fromFileUri(uri: string): string {
  return uri.startsWith(FILE_SCHEME) ? decodeURIComponent(uri.slice(FILE_SCHEME.length)) : uri;
}

export async function deleteIfExists(absolutePath: string): Promise<void> {
  if (await exists(absolutePath)) {
    await unlink(absolutePath);
  }
}

/** Replaces the content of the cache's subdirectory `directoryName` with copies of files, and returns their URIs. */
export async function replaceCachedFiles(directoryName: string, sourceUris: string[]): Promise<string[]> {
  const directory = `${CachesDirectoryPath}/${directoryName}`;
  await deleteIfExists(directory);
  await mkdir(directory);
  return Promise.all(
    sourceUris.map(fromFileUri).map(async (sourcePath) => {
      const copyPath = `${directory}${sourcePath.slice(sourcePath.lastIndexOf('/'))}`;
      await copyFile(sourcePath, copyPath);
      return toFileUri(copyPath);
    }),
  );
}
