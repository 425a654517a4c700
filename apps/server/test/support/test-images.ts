import sharp from 'sharp';

export function createImage({ width = 64, height = 32, background = 'red' } = {}) {
  return sharp({ create: { width, height, channels: 3, background } });
}

export function buildJpeg(options) {
  return createImage(options).jpeg().toBuffer();
}
