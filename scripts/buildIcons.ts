// Rebuilds the app icons, the notification icon and the splash screen in
// android/ and ios/ from the SVG files in scripts/icons/.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import sharp, { type Sharp } from 'sharp';

const EMBLEM_PATH = 'scripts/icons/emblem.svg';
const SILHOUETTE_PATH = 'scripts/icons/silhouette.svg';
const ANDROID_DIRECTORY = 'android/app/src/main';
const SPLASH_DIRECTORY = 'build/splash';
const SPLASH_BACKGROUND = '#0C1428';

// Widths in SVG units.
const CANVAS_WIDTH = 108;
const LAUNCHER_CROP_WIDTH = 72;
const NOTIFICATION_CROP_WIDTH = 54;

const PIXELS_PER_UNIT = 16;
const SVG_DPI = 72;
const SCALE_BY_DENSITY = {
  mdpi: 1,
  hdpi: 1.5,
  xhdpi: 2,
  xxhdpi: 3,
  xxxhdpi: 4,
};

/** Renders the central `cropWidth` units of an SVG as a square of `sizePx`. */
function renderSvg(svgPath: string, cropWidth: number, sizePx: number): Sharp {
  const marginPx = ((CANVAS_WIDTH - cropWidth) / 2) * PIXELS_PER_UNIT;
  const cropPx = cropWidth * PIXELS_PER_UNIT;
  return sharp(svgPath, { density: SVG_DPI * PIXELS_PER_UNIT })
    .extract({ left: marginPx, top: marginPx, width: cropPx, height: cropPx })
    .resize(sizePx);
}

async function writeImage(outputPath: string, image: Sharp): Promise<void> {
  mkdirSync(path.dirname(outputPath), { recursive: true });
  await image.toFile(outputPath);
}

async function buildStoreIcons(): Promise<void> {
  await writeImage(
    'ios/Earthshine/Images.xcassets/AppIcon.appiconset/AppIcon.png',
    // App Store Connect rejects an icon with an alpha channel.
    renderSvg(EMBLEM_PATH, LAUNCHER_CROP_WIDTH, 1024).removeAlpha(),
  );
  await writeImage(
    `${ANDROID_DIRECTORY}/ic_launcher-playstore.png`,
    renderSvg(EMBLEM_PATH, LAUNCHER_CROP_WIDTH, 512),
  );
}

async function buildAndroidIcons(): Promise<void> {
  for (const [density, scale] of Object.entries(SCALE_BY_DENSITY)) {
    await writeImage(
      `${ANDROID_DIRECTORY}/res/mipmap-${density}/ic_launcher_foreground.png`,
      renderSvg(EMBLEM_PATH, CANVAS_WIDTH, 108 * scale),
    );
    await writeImage(
      `${ANDROID_DIRECTORY}/res/mipmap-${density}/ic_launcher_monochrome.png`,
      renderSvg(SILHOUETTE_PATH, CANVAS_WIDTH, 108 * scale),
    );
    await writeImage(
      `${ANDROID_DIRECTORY}/res/drawable-${density}/ic_notification.png`,
      renderSvg(SILHOUETTE_PATH, NOTIFICATION_CROP_WIDTH, 24 * scale),
    );
  }
}

async function buildSplashScreen(): Promise<void> {
  const logoPath = `${SPLASH_DIRECTORY}/emblem.png`;
  const circleMask = Buffer.from(
    '<svg width="1024" height="1024"><circle cx="512" cy="512" r="512" /></svg>',
  );
  await writeImage(
    logoPath,
    renderSvg(EMBLEM_PATH, LAUNCHER_CROP_WIDTH, 1024).composite([
      { input: circleMask, blend: 'dest-in' },
    ]),
  );
  // The generator rewrites the manifest without its comments.
  const manifestPath = `${ANDROID_DIRECTORY}/AndroidManifest.xml`;
  const manifest = readFileSync(manifestPath);
  execFileSync(
    'react-native-bootsplash',
    [
      'generate',
      logoPath,
      '--platforms=android,ios',
      `--background=${SPLASH_BACKGROUND}`,
      '--logo-width=134',
      `--assets-output=${SPLASH_DIRECTORY}`,
    ],
    { stdio: 'inherit' },
  );
  writeFileSync(manifestPath, manifest);
}

await buildStoreIcons();
await buildAndroidIcons();
await buildSplashScreen();
