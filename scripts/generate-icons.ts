import fs from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { LOGO_SHAPE } from '../apps/mobile/src/features/accounts/logo-shape.ts';
import { LIGHT_COLORS } from '../apps/mobile/src/ui/tokens.ts';

const ANDROID_DIRECTORY = path.join(import.meta.dirname, '../apps/mobile/android/app/src/main/res');
const IOS_DIRECTORY = path.join(import.meta.dirname, '../apps/mobile/ios/FuelFleet/Images.xcassets');
const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const LAUNCH_LOGO_POINTS = 96;

interface IconStyle {
  dropColor: string;
  /** Without it, the background is transparent. */
  tileCornerRadius?: number;
  /** The space around the logo's square, in the logo's units. A negative margin crops. */
  margin?: number;
}

const ROUNDED_TILE: IconStyle = { dropColor: LIGHT_COLORS.hero, tileCornerRadius: LOGO_SHAPE.cornerRadius };
const SQUARE_TILE: IconStyle = { dropColor: LIGHT_COLORS.hero, tileCornerRadius: 0 };
/** A launcher shows the middle two thirds of an adaptive icon. */
const ADAPTIVE_FOREGROUND: IconStyle = { dropColor: LIGHT_COLORS.hero, margin: 20 };
const NOTIFICATION_SILHOUETTE: IconStyle = { dropColor: 'white', margin: -7 };

function buildSvg({ dropColor, tileCornerRadius, margin = 0 }: IconStyle, sizePixels: number): string {
  const { size, dropPath, centreLinePath, centreLineWidth } = LOGO_SHAPE;
  const viewBox = [-margin, -margin, size + 2 * margin, size + 2 * margin].join(' ');
  const tileColor = tileCornerRadius === undefined ? 'none' : LIGHT_COLORS.accent;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePixels}" height="${sizePixels}" viewBox="${viewBox}">
    <mask id="centre-line">
      <rect width="${size}" height="${size}" fill="white" />
      <path d="${centreLinePath}" stroke="black" stroke-width="${centreLineWidth}" />
    </mask>
    <rect width="${size}" height="${size}" rx="${tileCornerRadius ?? 0}" fill="${tileColor}" />
    <path d="${dropPath}" fill="${dropColor}" mask="url(#centre-line)" />
  </svg>`;
}

async function writeIcon(filePath: string, style: IconStyle, sizePixels: number): Promise<void> {
  const image = sharp(Buffer.from(buildSvg(style, sizePixels)));
  await fs.mkdir(path.dirname(filePath), { recursive: true });
  // The App Store refuses a primary icon that has an alpha channel.
  await (style === SQUARE_TILE ? image.removeAlpha() : image).toFile(filePath);
}

for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
  const mipmapDirectory = `${ANDROID_DIRECTORY}/mipmap-${density}`;
  const drawableDirectory = `${ANDROID_DIRECTORY}/drawable-${density}`;
  await writeIcon(`${mipmapDirectory}/ic_launcher.png`, ROUNDED_TILE, 48 * scale);
  await writeIcon(`${mipmapDirectory}/ic_launcher_foreground.png`, ADAPTIVE_FOREGROUND, 108 * scale);
  await writeIcon(`${drawableDirectory}/ic_notification.png`, NOTIFICATION_SILHOUETTE, 24 * scale);
  await writeIcon(`${drawableDirectory}/launch_logo.png`, ROUNDED_TILE, LAUNCH_LOGO_POINTS * scale);
}

await writeIcon(`${IOS_DIRECTORY}/AppIcon.appiconset/icon.png`, SQUARE_TILE, 1024);
await writeIcon(`${IOS_DIRECTORY}/AppIcon.appiconset/icon-dark.png`, { dropColor: LIGHT_COLORS.accent }, 1024);
await writeIcon(`${IOS_DIRECTORY}/AppIcon.appiconset/icon-tinted.png`, { dropColor: 'white' }, 1024);
for (const scale of [2, 3]) {
  await writeIcon(`${IOS_DIRECTORY}/LaunchLogo.imageset/logo@${scale}x.png`, ROUNDED_TILE, LAUNCH_LOGO_POINTS * scale);
}
