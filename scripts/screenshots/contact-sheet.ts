import sharp from 'sharp';

const COLUMN_COUNT = 5;
const ROW_COUNT = 2;

/** Tiles the images, ten to a sheet, into `${outputPrefix}-1.png` and so on. */
export async function writeContactSheets(imagePaths: string[], outputPrefix: string): Promise<void> {
  const sheetSize = COLUMN_COUNT * ROW_COUNT;
  for (let index = 0; index < imagePaths.length; index += sheetSize) {
    const sheetPaths = imagePaths.slice(index, index + sheetSize);
    const join = { across: Math.min(COLUMN_COUNT, sheetPaths.length), shim: 24, background: '#8593A0' };
    const sheet = sheetPaths.length > 1 ? sharp(sheetPaths, { join }) : sharp(sheetPaths[0]);
    await sheet.toFile(`${outputPrefix}-${index / sheetSize + 1}.png`);
  }
}
