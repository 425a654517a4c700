import { files, getFSInfo } from '@dr.pogodin/react-native-fs';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { viewDocument } from '@react-native-documents/viewer';
import ImagePicker from 'react-native-image-crop-picker';
import Share from 'react-native-share';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { pickAndroidDateTime } from '../src/adapters/android-date-time-picker.ts';
import { nativeDocumentPicker, nativeDocumentViewer } from '../src/adapters/native-documents.ts';
import { nativePhotoPicker } from '../src/adapters/native-photo-picker.ts';
import { nativeShareSheet } from '../src/adapters/native-share-sheet.ts';
import { StorageFullError } from '../src/services/storage-full-error.ts';

vi.mock('react-native', () => ({ Platform: { OS: 'android' } }));
vi.mock('@dr.pogodin/react-native-fs', async () =>
  (await import('./support/mock-file-system.ts')).createMockFileSystem(),
);
vi.mock('@react-native-community/datetimepicker', () => ({ DateTimePickerAndroid: { open: vi.fn() } }));
vi.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED', IN_PROGRESS: 'ASYNC_OP_IN_PROGRESS' },
  types: { pdf: 'application/pdf' },
  keepLocalCopy: vi.fn(async ({ files: [file] }) => [
    { status: 'success', localUri: `file:///cache/${file.fileName}` },
  ]),
  pick: vi.fn(async () => [{ uri: 'content://documents/1', name: 'Scan 10:30.pdf', type: 'application/pdf', size: 9 }]),
}));
vi.mock('@react-native-documents/viewer', () => ({ viewDocument: vi.fn() }));
vi.mock('react-native-image-crop-picker', () => ({ default: { openCamera: vi.fn(), openPicker: vi.fn() } }));
vi.mock('react-native-share', () => ({ default: { open: vi.fn() } }));

const STATEMENT = { uri: 'file:///files/Jan%204.pdf', mimeType: 'application/pdf', title: 'Statement' };

beforeEach(() => {
  vi.resetAllMocks();
  files.clear();
});

describe('the photo picker', () => {
  function createLibraryImage(fileName) {
    files.set(`/external/Pictures/${fileName}`, 'resized');
    return { path: `file:///external/Pictures/${fileName}` };
  }

  test('returns a cached copy of each chosen photo', async () => {
    ImagePicker.openPicker.mockResolvedValue([createLibraryImage('a.jpg'), createLibraryImage('b.jpg')]);

    expect(await nativePhotoPicker.choosePhotos(2)).toEqual([
      'file:///cache/picked-photos/a.jpg',
      'file:///cache/picked-photos/b.jpg',
    ]);
  });

  test('deletes the full-size capture and the previous pick', async () => {
    files.set('/external/Pictures/image-1.jpg', 'full size').set('/cache/picked-photos/old.jpg', 'previous');
    ImagePicker.openCamera.mockResolvedValue(createLibraryImage('a.jpg'));

    await nativePhotoPicker.takePhoto();

    expect([...files]).toEqual([['/cache/picked-photos/a.jpg', 'resized']]);
  });

  test('returns no photos after a cancellation', async () => {
    ImagePicker.openCamera.mockRejectedValue({ code: 'E_PICKER_CANCELLED' });

    expect(await nativePhotoPicker.takePhoto()).toEqual([]);
  });

  test('passes on another failure', async () => {
    ImagePicker.openCamera.mockRejectedValue({ code: 'E_CANNOT_LAUNCH_CAMERA' });

    await expect(nativePhotoPicker.takePhoto()).rejects.toEqual({ code: 'E_CANNOT_LAUNCH_CAMERA' });
  });

  test('reports an unreadable capture on a full disk as full storage', async () => {
    ImagePicker.openCamera.mockRejectedValue({ code: 'E_NO_IMAGE_DATA_FOUND' });
    getFSInfo.mockResolvedValue({ freeSpace: 0 });

    await expect(nativePhotoPicker.takePhoto()).rejects.toBeInstanceOf(StorageFullError);
  });
});

describe('the document picker', () => {
  test('returns the original name, and a copy whose path has no colon', async () => {
    expect(await nativeDocumentPicker.pickDocument('pdf')).toEqual({
      uri: 'file:///cache/document',
      name: 'Scan 10:30.pdf',
      mimeType: 'application/pdf',
      sizeBytes: 9,
    });
  });

  test.each(['OPERATION_CANCELED', 'ASYNC_OP_IN_PROGRESS'])('returns nothing after %s', async (code) => {
    pick.mockRejectedValue({ code });

    expect(await nativeDocumentPicker.pickDocument('pdf')).toBeUndefined();
  });

  test('rejects when the copy fails', async () => {
    keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'No data was copied' }]);

    await expect(nativeDocumentPicker.pickDocument('pdf')).rejects.toThrow('No data was copied');
  });
});

test('the document viewer gets read access only', async () => {
  await nativeDocumentViewer.viewDocument(STATEMENT);

  expect(viewDocument.mock.lastCall).toMatchObject([{ uri: 'file:///files/Jan%204.pdf', grantPermissions: 'read' }]);
});

test('the share sheet gets a cached copy, and a cancellation is no error', async () => {
  files.set('/files/Jan 4.pdf', 'pdf');

  await nativeShareSheet.shareDocument(STATEMENT);

  expect(Share.open.mock.lastCall).toMatchObject([{ url: 'file:///cache/share/Jan%204.pdf', failOnCancel: false }]);
});

describe('the Android date and time picker', () => {
  const options = { mode: 'datetime', value: new Date('2027-01-08T12:00Z'), timeZone: 'America/Toronto' };

  test('opens the time dialog on the chosen date', async () => {
    DateTimePickerAndroid.open
      .mockImplementationOnce(({ onValueChange }) => onValueChange({}, new Date('2027-01-05T12:00Z')))
      .mockImplementationOnce(({ onValueChange, value }) => onValueChange({}, value));

    expect(await pickAndroidDateTime(options)).toEqual(new Date('2027-01-05T12:00Z'));
    expect(DateTimePickerAndroid.open.mock.calls.map(([{ mode }]) => mode)).toEqual(['date', 'time']);
  });

  test('skips the time dialog after a dismissal', async () => {
    DateTimePickerAndroid.open.mockImplementation(({ onDismiss }) => onDismiss());

    expect(await pickAndroidDateTime(options)).toBeUndefined();
    expect(DateTimePickerAndroid.open).toHaveBeenCalledOnce();
  });
});
