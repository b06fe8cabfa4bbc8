// Draws every icon and launch image from assets/icon.svg: node tools/run.mjs tools/drawIcons.ts
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import sharp, { type Sharp } from 'sharp';

const IOS_ASSETS = 'ios/RoomQuote/Images.xcassets';
const ANDROID_RESOURCES = 'android/app/src/main/res';
const ANDROID_DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const LAUNCH_ICON_POINTS = 112;

/** Corner radii, as shares of the side. */
const ROUNDED_SQUARE = 0.225;
const CIRCLE = 0.5;

const icon = await readFile('assets/icon.svg', 'utf8');
const markAlone = icon.replace(/<rect id="ground"[^>]*>/, '');

function draw(svg: string, side: number): Sharp {
  return sharp(Buffer.from(svg)).resize(side, side);
}

async function drawTile(side: number, cornerShare: number): Promise<Sharp> {
  const outline = `<svg xmlns="http://www.w3.org/2000/svg" width="${side}" height="${side}">
    <rect width="${side}" height="${side}" rx="${side * cornerShare}"/></svg>`;
  const tile = draw(icon, side).composite([{ input: Buffer.from(outline), blend: 'dest-in' }]);
  return sharp(await tile.png().toBuffer());
}

function withMargin(image: Sharp, margin: number): Sharp {
  const edges = { top: margin, right: margin, bottom: margin, left: margin };
  return image.extend({ ...edges, background: '#00000000' });
}

async function save(file: string, image: Sharp): Promise<void> {
  await mkdir(path.dirname(file), { recursive: true });
  await writeFile(file, await image.png({ compressionLevel: 9 }).toBuffer());
}

async function drawForIos(): Promise<void> {
  // The App Store refuses an icon that has an alpha channel.
  await save(`${IOS_ASSETS}/AppIcon.appiconset/AppIcon.png`, draw(icon, 1024).removeAlpha());
  for (const scale of [2, 3]) {
    await save(
      `${IOS_ASSETS}/LaunchIcon.imageset/LaunchIcon@${scale}x.png`,
      await drawTile(LAUNCH_ICON_POINTS * scale, ROUNDED_SQUARE),
    );
  }
}

async function drawForAndroid(): Promise<void> {
  for (const [density, scale] of Object.entries(ANDROID_DENSITIES)) {
    const folder = `${ANDROID_RESOURCES}/mipmap-${density}`;
    // An adaptive layer is 108 dp wide, of which a launcher shows the middle 72.
    await save(
      `${folder}/ic_launcher_foreground.png`,
      withMargin(draw(markAlone, 68 * scale), 20 * scale),
    );
    // Android 7 shows a 48 dp icon as it is drawn.
    await save(
      `${folder}/ic_launcher.png`,
      withMargin(await drawTile(44 * scale, ROUNDED_SQUARE), 2 * scale),
    );
    await save(
      `${folder}/ic_launcher_round.png`,
      withMargin(await drawTile(44 * scale, CIRCLE), 2 * scale),
    );
  }
  await save(
    `${ANDROID_RESOURCES}/drawable-xxxhdpi/launch_icon.png`,
    await drawTile(LAUNCH_ICON_POINTS * ANDROID_DENSITIES.xxxhdpi, ROUNDED_SQUARE),
  );
}

await drawForIos();
await drawForAndroid();
