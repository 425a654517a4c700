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
import { deleteTemporaryFiles } from '../src/adapters/temporary-files.ts';
import { StorageFullError } from '../src/services/storage-full-error.ts';

vi.mock('react-native', () => ({ Platform: { OS: 'android' } }));
vi.mock('@dr.pogodin/react-native-fs', async () =>
  (await import('./support/mock-file-system.ts')).createMockFileSystem(),
);
vi.mock('@react-native-community/datetimepicker', () => ({ DateTimePickerAndroid: { open: vi.fn() } }));
vi.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED', IN_PROGRESS: 'ASYNC_OP_IN_PROGRESS' },
  types: { pdf: 'pdf', csv: ['csv', 'comma-separated-values'], plainText: 'plain', xls: 'xls', xlsx: 'xlsx' },
  keepLocalCopy: vi.fn(),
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
      'file:///cache/FuelFleet/picked-photos/a.jpg',
      'file:///cache/FuelFleet/picked-photos/b.jpg',
    ]);
  });

  test('deletes the full-size capture and the previous pick', async () => {
    files.set('/external/Pictures/image-1.jpg', 'full size').set('/cache/FuelFleet/picked-photos/old.jpg', 'previous');
    ImagePicker.openCamera.mockResolvedValue(createLibraryImage('a.jpg'));

    await nativePhotoPicker.takePhoto();

    expect([...files]).toEqual([['/cache/FuelFleet/picked-photos/a.jpg', 'resized']]);
  });

  test('asks for one photo without multiple selection, for which the library returns no array', async () => {
    ImagePicker.openPicker.mockResolvedValue(createLibraryImage('a.jpg'));

    expect(await nativePhotoPicker.choosePhotos(1)).toEqual(['file:///cache/FuelFleet/picked-photos/a.jpg']);
    expect(ImagePicker.openPicker.mock.lastCall).toMatchObject([{ multiple: false }]);
  });

  test('replaces the library’s untranslated progress label', async () => {
    ImagePicker.openPicker.mockResolvedValue([]);

    await nativePhotoPicker.choosePhotos(2);

    expect(ImagePicker.openPicker.mock.lastCall).toMatchObject([{ loadingLabelText: 'Loading' }]);
  });

  test('deletes the library’s full-size copies of gallery photos', async () => {
    files
      .set('/cache/react-native-image-crop-picker/1.heic', 'full size')
      .set('/external-cache/temp/2.jpg', 'full size');
    ImagePicker.openPicker.mockResolvedValue([createLibraryImage('a.jpg')]);

    await nativePhotoPicker.choosePhotos(2);

    expect([...files.values()]).toEqual(['resized']);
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
  beforeEach(() => {
    keepLocalCopy.mockImplementation(async ({ files: [{ fileName }] }) => {
      files.set(`/cache/random/${fileName}`, 'pdf');
      return [{ status: 'success', localUri: `file:///cache/random/${fileName}` }];
    });
  });

  test('offers every spreadsheet type, although Android has two for CSV', async () => {
    await nativeDocumentPicker.pickDocument('spreadsheet');

    expect(pick).toHaveBeenCalledWith({ type: ['csv', 'comma-separated-values', 'plain', 'xls', 'xlsx'] });
  });

  test('returns the original name, and a copy whose path has no colon', async () => {
    expect(await nativeDocumentPicker.pickDocument('pdf')).toEqual({
      uri: 'file:///cache/FuelFleet/picked-document/document',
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

test('the document viewer rejects when no app opens the type', async () => {
  viewDocument.mockRejectedValue({ code: 'UNABLE_TO_OPEN_FILE_TYPE' });

  await expect(nativeDocumentViewer.viewDocument(STATEMENT)).rejects.toEqual({ code: 'UNABLE_TO_OPEN_FILE_TYPE' });
});

test('the share sheet gets a text as its message', async () => {
  await nativeShareSheet.shareText('BL-20931');

  expect(Share.open).toHaveBeenCalledWith({ message: 'BL-20931', failOnCancel: false });
});

test('deleting the temporary files removes a shared copy and a capture that a killed app left', async () => {
  files.set('/files/Jan 4.pdf', 'pdf').set('/external/Pictures/image-1.jpg', 'full size');
  await nativeShareSheet.shareDocument(STATEMENT);

  await deleteTemporaryFiles();

  expect([...files.keys()]).toEqual(['/files/Jan 4.pdf']);
});

test('the share sheet gets a cached copy, and a cancellation is no error', async () => {
  files.set('/files/Jan 4.pdf', 'pdf');

  await nativeShareSheet.shareDocument(STATEMENT);

  expect(Share.open.mock.lastCall).toMatchObject([
    { url: 'file:///cache/FuelFleet/share/Jan%204.pdf', failOnCancel: false },
  ]);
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
