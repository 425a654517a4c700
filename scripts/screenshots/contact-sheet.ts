import sharp from 'sharp';
import type { Variant } from './variants.ts';

/** The greatest width and height of a sheet, in dp. */
const SHEET_SIZE = 2000;

export async function tileImages(imagePaths: string[], columnCount: number, outputPath: string): Promise<void> {
  const join = { across: Math.min(columnCount, imagePaths.length), shim: 24, background: '#8593A0' };
  const sheet = imagePaths.length > 1 ? sharp(imagePaths, { join }) : sharp(imagePaths[0]);
  await sheet.toFile(outputPath);
}

/** Tiles the images of one variant into `${outputPrefix}-1.jpg` and so on. */
export async function writeContactSheets(imagePaths: string[], variant: Variant, outputPrefix: string): Promise<void> {
  const columnCount = Math.max(1, Math.floor(SHEET_SIZE / variant.width));
  const imageCount = columnCount * Math.max(1, Math.floor(SHEET_SIZE / variant.height));
  for (let index = 0; index < imagePaths.length; index += imageCount) {
    const outputPath = `${outputPrefix}-${index / imageCount + 1}.jpg`;
    await tileImages(imagePaths.slice(index, index + imageCount), columnCount, outputPath);
  }
}
