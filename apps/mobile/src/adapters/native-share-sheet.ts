import Share from 'react-native-share';
import type { ShareSheet } from '../services/share-sheet.ts';
import { detectFullStorage } from './storage-errors.ts';
import { replaceCachedFile } from './temporary-files.ts';

export const nativeShareSheet: ShareSheet = {
  async shareText(message) {
    await Share.open({ message, failOnCancel: false });
  },
  async shareDocument({ uri, mimeType, title }) {
    // The library's Android file provider serves the cache directory only.
    const url = await detectFullStorage(() => replaceCachedFile('share', uri));
    await Share.open({ url, type: mimeType, subject: title, failOnCancel: false });
  },
};
