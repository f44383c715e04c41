/** Renders every icon from assets/mark.svg. Run from the repository root: `npm run icons`. */
import { copyFile, mkdir } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

const MARK_PATH = 'assets/mark.svg';
const BACKGROUND_COLOR = '#080c2a';
const ANDROID_RESOURCE_DIRECTORY = 'android/app/src/main/res';
const IOS_ASSET_DIRECTORY = 'ios/Samesky/Images.xcassets';
const ANDROID_DENSITY_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const LAUNCH_MARK_POINTS = 96;

interface IconStyle {
  /** The mark's width as a fraction of the icon's. */
  markRatio: number;
  background?: 'square' | 'rounded';
  isMonochrome?: boolean;
}

interface Icon extends IconStyle {
  outputPath: string;
  size: number;
}

const MARK_ONLY: IconStyle = { markRatio: 1 };
const SQUARE: IconStyle = { markRatio: 0.6, background: 'square' };
const ROUNDED: IconStyle = { markRatio: 0.6, background: 'rounded' };
/** Keeps the mark's corner inside the 66 dp circle that every launcher mask shows. */
const ADAPTIVE: IconStyle = { markRatio: 0.4 };
const ADAPTIVE_MONOCHROME: IconStyle = { ...ADAPTIVE, isMonochrome: true };
const NOTIFICATION: IconStyle = { markRatio: 20 / 24, isMonochrome: true };

function defineIcon(outputPath: string, size: number, style: IconStyle): Icon {
  return { outputPath, size, ...style };
}

function listAndroidIcons(): Icon[] {
  return Object.entries(ANDROID_DENSITY_SCALES).flatMap(([density, scale]) => {
    const mipmapDirectory = `${ANDROID_RESOURCE_DIRECTORY}/mipmap-${density}`;
    const drawableDirectory = `${ANDROID_RESOURCE_DIRECTORY}/drawable-${density}`;
    return [
      defineIcon(`${mipmapDirectory}/ic_launcher.png`, 48 * scale, ROUNDED),
      defineIcon(`${mipmapDirectory}/ic_launcher_foreground.png`, 108 * scale, ADAPTIVE),
      defineIcon(`${mipmapDirectory}/ic_launcher_monochrome.png`, 108 * scale, ADAPTIVE_MONOCHROME),
      defineIcon(`${drawableDirectory}/ic_notification.png`, 24 * scale, NOTIFICATION),
      defineIcon(`${drawableDirectory}/launch_mark.png`, LAUNCH_MARK_POINTS * scale, MARK_ONLY),
    ];
  });
}

function listIosIcons(): Icon[] {
  const launchMarkDirectory = `${IOS_ASSET_DIRECTORY}/LaunchMark.imageset`;
  return [
    // Xcode derives the other sizes from this one.
    defineIcon(`${IOS_ASSET_DIRECTORY}/AppIcon.appiconset/AppIcon.png`, 1024, SQUARE),
    defineIcon(`${launchMarkDirectory}/LaunchMark@2x.png`, LAUNCH_MARK_POINTS * 2, MARK_ONLY),
    defineIcon(`${launchMarkDirectory}/LaunchMark@3x.png`, LAUNCH_MARK_POINTS * 3, MARK_ONLY),
  ];
}

function listWebIcons(): Icon[] {
  return [
    defineIcon('public/favicon.png', 48, MARK_ONLY),
    defineIcon('public/apple-touch-icon.png', 180, SQUARE),
    defineIcon('public/icon-192.png', 192, ROUNDED),
  ];
}

function renderMark({ size, markRatio, isMonochrome }: Icon): Promise<Buffer> {
  // An even width centres the mark on whole pixels.
  const mark = sharp(MARK_PATH).resize(2 * Math.round((size * markRatio) / 2));
  return (isMonochrome ? mark.linear(0, 255) : mark).png().toBuffer();
}

function createBackgroundSvg({ size, background }: Icon): Buffer {
  const fill = background ? BACKGROUND_COLOR : 'none';
  const cornerRadius = background === 'rounded' ? '22%' : '0';
  return Buffer.from(`
    <svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}">
      <rect width="100%" height="100%" rx="${cornerRadius}" fill="${fill}"/>
    </svg>`);
}

async function writeIcon(icon: Icon): Promise<void> {
  const image = sharp(createBackgroundSvg(icon)).composite([{ input: await renderMark(icon) }]);
  // App Store Connect rejects an icon that has an alpha channel.
  if (icon.background === 'square') image.removeAlpha();
  await mkdir(path.dirname(icon.outputPath), { recursive: true });
  await image.png({ compressionLevel: 9 }).toFile(icon.outputPath);
}

async function generateIcons(): Promise<void> {
  await Promise.all([...listAndroidIcons(), ...listIosIcons(), ...listWebIcons()].map(writeIcon));
  await copyFile(MARK_PATH, 'public/favicon.svg');
}

void generateIcons();
