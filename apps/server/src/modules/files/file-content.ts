import { detectFileFormat } from '@fuel-fleet/domain/file-format';
import sharp from 'sharp';
import { HttpError } from '../../http/errors.ts';

const ACCEPTED_IMAGE_FORMATS = new Set(['jpeg', 'png', 'webp']);
const MAX_INPUT_PIXELS = 64_000_000;
const ORIGINAL_SIZE_PX = 2000;
const THUMBNAIL_SIZE_PX = 400;

export interface FileContent {
  contentType: 'image/jpeg' | 'application/pdf';
  original: Buffer;
  thumbnail?: Buffer;
}

/** Applies the EXIF orientation. sharp writes no metadata unless asked, which removes GPS coordinates. */
function encodeJpeg(bytes: Buffer, maxSizePx: number): Promise<Buffer> {
  // Many phone cameras write JPEGs that decode with warnings, so only errors fail.
  return sharp(bytes, { autoOrient: true, failOn: 'error', limitInputPixels: MAX_INPUT_PIXELS })
    .resize(maxSizePx, maxSizePx, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 85 })
    .toBuffer();
}

async function normalizeImage(bytes: Buffer): Promise<FileContent> {
  const { format } = await sharp(bytes).metadata();
  if (!ACCEPTED_IMAGE_FORMATS.has(format)) {
    throw new Error(`format=${format}`);
  }
  const [original, thumbnail] = await Promise.all([
    encodeJpeg(bytes, ORIGINAL_SIZE_PX),
    encodeJpeg(bytes, THUMBNAIL_SIZE_PX),
  ]);
  return { contentType: 'image/jpeg', original, thumbnail };
}

/** Decides the content type from the bytes; the request's Content-Type header is not trusted. */
export async function normalizeFileContent(bytes: Buffer): Promise<FileContent> {
  if (detectFileFormat(bytes) === 'pdf') {
    return { contentType: 'application/pdf', original: bytes };
  }
  try {
    return await normalizeImage(bytes);
  } catch (error) {
    throw new HttpError(
      415,
      'FILE_TYPE_UNSUPPORTED',
      `Body is not a readable JPEG, PNG, WebP or PDF (${String(error)})`,
    );
  }
}
