// Renders the Android and iOS icons and launch images from src/assets/logo.svg.
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { DEFAULT_PRIMARY_COLOR } from '@rondel/domain';
import sharp, { type Sharp } from 'sharp';

const ANDROID_RESOURCES = 'android/app/src/main/res';
const ANDROID_DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const IOS_ASSETS = 'ios/Rondel/Images.xcassets';
const IOS_ICONS = [
  { idiom: 'iphone', sizes: [20, 29, 40, 60], scales: [2, 3] },
  { idiom: 'ipad', sizes: [20, 29, 40, 76, 83.5], scales: [2] },
  { idiom: 'ios-marketing', sizes: [1024], scales: [1] },
];
/** Equals the logo's size on `LaunchScreen`, which replaces the native one. */
const LAUNCH_LOGO_SIZE = 96;
const LOGO_VIEW_BOX_SIZE = 64;

/** Returns the logo's white mark without its tile. `margin` is in view box units and may be negative. */
function extractMark(logoSvg: string, margin: number): string {
  const size = LOGO_VIEW_BOX_SIZE + 2 * margin;
  return logoSvg
    .replace(/<rect[^>]*>/, '')
    .replace(/viewBox="[^"]*"/, `viewBox="${-margin} ${-margin} ${size} ${size}"`);
}

function renderSvg(svg: string, sizePx: number): Sharp {
  return sharp(Buffer.from(svg)).resize(sizePx, sizePx);
}

async function writePng(path: string, image: Sharp): Promise<void> {
  await mkdir(dirname(path), { recursive: true });
  await image.png({ compressionLevel: 9 }).toFile(path);
}

async function writeAssetIndex(directory: string, images: object[]): Promise<void> {
  const index = { images, info: { author: 'xcode', version: 1 } };
  await writeFile(`${directory}/Contents.json`, `${JSON.stringify(index, null, 2)}\n`);
}

async function writeAndroidImages(logoSvg: string): Promise<void> {
  const images = [
    { type: 'mipmap', name: 'ic_launcher', sizeDp: 48, svg: logoSvg },
    // Launchers show the central 72 dp of an adaptive icon.
    { type: 'mipmap', name: 'ic_launcher_foreground', sizeDp: 108, svg: extractMark(logoSvg, 18) },
    { type: 'drawable', name: 'ic_notification', sizeDp: 24, svg: extractMark(logoSvg, -8) },
    { type: 'drawable', name: 'launch_logo', sizeDp: LAUNCH_LOGO_SIZE, svg: logoSvg },
  ];
  for (const [density, scale] of Object.entries(ANDROID_DENSITIES)) {
    for (const { type, name, sizeDp, svg } of images) {
      await writePng(
        `${ANDROID_RESOURCES}/${type}-${density}/${name}.png`,
        renderSvg(svg, sizeDp * scale),
      );
    }
  }
}

async function writeIosIcons(logoSvg: string): Promise<void> {
  const directory = `${IOS_ASSETS}/AppIcon.appiconset`;
  const images = [];
  for (const { idiom, sizes, scales } of IOS_ICONS) {
    for (const size of sizes) {
      for (const scale of scales) {
        const filename = `icon-${size * scale}.png`;
        // iOS rounds the corners itself, and the App Store refuses an alpha channel.
        const image = renderSvg(extractMark(logoSvg, 0), size * scale).flatten({
          background: DEFAULT_PRIMARY_COLOR,
        });
        await writePng(`${directory}/${filename}`, image);
        images.push({ filename, idiom, scale: `${scale}x`, size: `${size}x${size}` });
      }
    }
  }
  await writeAssetIndex(directory, images);
}

async function writeIosLaunchLogo(logoSvg: string): Promise<void> {
  const directory = `${IOS_ASSETS}/LaunchLogo.imageset`;
  const images = [];
  for (const scale of [1, 2, 3]) {
    const filename = `logo@${scale}x.png`;
    await writePng(`${directory}/${filename}`, renderSvg(logoSvg, LAUNCH_LOGO_SIZE * scale));
    images.push({ filename, idiom: 'universal', scale: `${scale}x` });
  }
  await writeAssetIndex(directory, images);
}

async function generateIcons(): Promise<void> {
  const logoSvg = await readFile('src/assets/logo.svg', 'utf8');
  await writeAndroidImages(logoSvg);
  await writeIosIcons(logoSvg);
  await writeIosLaunchLogo(logoSvg);
}

void generateIcons();
