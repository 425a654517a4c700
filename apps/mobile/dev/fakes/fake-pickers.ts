import type { DocumentPicker, PickedDocument } from '../../src/services/documents.ts';
import type { PhotoPicker } from '../../src/services/photo-picker.ts';

/** Returns one photo per call. */
export class FakePhotoPicker implements PhotoPicker {
  createPhotoUri: () => Promise<string>;

  constructor(createPhotoUri: () => Promise<string>) {
    this.createPhotoUri = createPhotoUri;
  }

  async takePhoto(): Promise<string[]> {
    return [await this.createPhotoUri()];
  }

  choosePhotos(): Promise<string[]> {
    return this.takePhoto();
  }
}

export class FakeDocumentPicker implements DocumentPicker {
  private nextDocument: PickedDocument | undefined;

  setNextDocument(name: string, content: Blob): void {
    this.nextDocument = { uri: URL.createObjectURL(content), name, mimeType: content.type, sizeBytes: content.size };
  }

  async pickDocument(): Promise<PickedDocument | undefined> {
    return this.nextDocument;
  }
}
