import type { DocumentPicker, LocalDocument } from '../../src/services/documents.ts';
import type { KeyValueStorage } from '../../src/services/key-value-storage.ts';
import type { BlobStore } from '../fakes/fake-file-storage.ts';

/** Uses session storage, so that each browser tab can be a different user. */
export function createTabStorage(prefix: string): KeyValueStorage {
  return {
    findValue: async (key) => sessionStorage.getItem(`${prefix}:${key}`) ?? undefined,
    setValue: async (key, value) => sessionStorage.setItem(`${prefix}:${key}`, value),
    deleteValue: async (key) => sessionStorage.removeItem(`${prefix}:${key}`),
  };
}

export async function openBlobStore(): Promise<BlobStore> {
  const cache = await caches.open('files');
  return {
    get: async (path) => (await cache.match(`/${path}`))?.blob(),
    set: (path, blob) => cache.put(`/${path}`, new Response(blob)),
    delete: (path) => cache.delete(`/${path}`),
    keys: async () => (await cache.keys()).map((request) => decodeURI(new URL(request.url).pathname.slice(1))),
  };
}

export const browserDocumentPicker: DocumentPicker = {
  pickDocument: () =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), { type: 'file' });
      input.oncancel = () => resolve(undefined);
      input.onchange = () => {
        const file = input.files?.[0];
        resolve(file && { uri: URL.createObjectURL(file), name: file.name, mimeType: file.type, sizeBytes: file.size });
      };
      input.click();
    }),
};

export async function downloadDocument({ uri, title }: LocalDocument): Promise<void> {
  Object.assign(document.createElement('a'), { href: uri, download: title }).click();
}

export async function drawSamplePhoto(): Promise<string> {
  const canvas = Object.assign(document.createElement('canvas'), { width: 1000, height: 700 });
  const context = canvas.getContext('2d') as CanvasRenderingContext2D;
  context.fillStyle = '#3B4148';
  context.fillRect(0, 0, 1000, 700);
  context.rotate(-0.03);
  context.fillStyle = '#F6F2E7';
  context.fillRect(100, 60, 790, 720);
  context.fillStyle = '#33312C';
  context.font = 'bold 44px monospace';
  for (const [index, line] of ['BILL OF LADING', 'SAMPLE PHOTO', new Date().toLocaleTimeString()].entries()) {
    context.fillText(line, 150, 160 + index * 130);
    context.fillRect(150, 195 + index * 130, 690, 2);
  }
  return canvas.toDataURL('image/jpeg');
}
