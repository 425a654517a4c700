import sharp from 'sharp';

const COLUMN_COUNT = 5;
const SHEET_SIZE = 2 * COLUMN_COUNT;

export async function tileImages(imagePaths: string[], outputPath: string): Promise<void> {
  const join = { across: Math.min(COLUMN_COUNT, imagePaths.length), shim: 24, background: '#8593A0' };
  const sheet = imagePaths.length > 1 ? sharp(imagePaths, { join }) : sharp(imagePaths[0]);
  await sheet.toFile(outputPath);
}

/** Tiles the images, ten to a sheet, into `${outputPrefix}-1.png` and so on. */
export async function writeContactSheets(imagePaths: string[], outputPrefix: string): Promise<void> {
  for (let index = 0; index < imagePaths.length; index += SHEET_SIZE) {
    await tileImages(imagePaths.slice(index, index + SHEET_SIZE), `${outputPrefix}-${index / SHEET_SIZE + 1}.png`);
  }
}
