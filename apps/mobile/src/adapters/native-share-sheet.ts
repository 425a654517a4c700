import { CachesDirectoryPath, copyFile, mkdir } from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import type { ShareSheet } from '../services/share-sheet.ts';
import { deleteIfExists, fromFileUri, toFileUri } from './native-file-storage.ts';

/** The library's Android file provider serves the cache directory only. Each share replaces the previous copy. */
const SHARE_DIRECTORY = `${CachesDirectoryPath}/share`;

export const nativeShareSheet: ShareSheet = {
  async shareText(message) {
    await Share.open({ message, failOnCancel: false });
  },
  async shareDocument({ uri, mimeType, title }) {
    const sourcePath = fromFileUri(uri);
    const copyPath = `${SHARE_DIRECTORY}${sourcePath.slice(sourcePath.lastIndexOf('/'))}`;
    await deleteIfExists(SHARE_DIRECTORY);
    await mkdir(SHARE_DIRECTORY);
    await copyFile(sourcePath, copyPath);
    await Share.open({ url: toFileUri(copyPath), type: mimeType, subject: title, failOnCancel: false });
  },
};
