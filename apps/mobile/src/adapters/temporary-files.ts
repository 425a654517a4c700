import {
  CachesDirectoryPath,
  copyFile,
  ExternalCachesDirectoryPath,
  ExternalDirectoryPath,
  mkdir,
  TemporaryDirectoryPath,
} from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import { deleteIfExists, fromFileUri, toFileUri } from './native-paths.ts';

const CACHE_DIRECTORY = `${CachesDirectoryPath}/FuelFleet`;

/** On Android these also receive full-size originals, and the library's `clean` empties only the first. */
const PHOTO_PICKER_DIRECTORIES =
  Platform.OS === 'ios'
    ? [`${TemporaryDirectoryPath}/react-native-image-crop-picker`]
    : [
        `${CachesDirectoryPath}/react-native-image-crop-picker`,
        `${ExternalCachesDirectoryPath}/temp`,
        `${ExternalDirectoryPath}/Pictures`,
      ];

/** Replaces the content of the cache's subdirectory `directoryName` with copies of files, and returns their URIs. */
export async function replaceCachedFiles(directoryName: string, sourceUris: string[]): Promise<string[]> {
  const directory = await resetCacheDirectory(directoryName);
  return Promise.all(sourceUris.map((sourceUri) => copyToDirectory(sourceUri, directory)));
}

export async function replaceCachedFile(directoryName: string, sourceUri: string): Promise<string> {
  return copyToDirectory(sourceUri, await resetCacheDirectory(directoryName));
}

export async function deletePhotoPickerFiles(): Promise<void> {
  await Promise.all(PHOTO_PICKER_DIRECTORIES.map(deleteIfExists));
}

export async function deleteTemporaryFiles(): Promise<void> {
  await Promise.all([deleteIfExists(CACHE_DIRECTORY), deletePhotoPickerFiles()]);
}

async function resetCacheDirectory(directoryName: string): Promise<string> {
  const directory = `${CACHE_DIRECTORY}/${directoryName}`;
  await deleteIfExists(directory);
  await mkdir(directory);
  return directory;
}

async function copyToDirectory(sourceUri: string, directory: string): Promise<string> {
  const sourcePath = fromFileUri(sourceUri);
  const copyPath = `${directory}${sourcePath.slice(sourcePath.lastIndexOf('/'))}`;
  await copyFile(sourcePath, copyPath);
  return toFileUri(copyPath);
}
