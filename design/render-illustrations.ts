/**
 * Renders the SVG sources to the raster assets of the app, the console and the server's pages.
 *
 * The watercolour filters need a browser. Each source is inlined in a page together with
 * definitions.svg, which holds the shared filters and gradients.
 *
 * Usage: npm run render:illustrations [-- <source name>...]
 */
import { mkdir, readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { chromium, type Page } from '@playwright/test';
import sharp, { type Sharp } from 'sharp';
import which from 'which';

interface Asset {
  sourcePath: string;
  /** Relative to the repository root. The extension selects WebP or PNG. */
  outputPath: string;
  /** Output width in pixels. Defaults to PIXEL_RATIO times the source width. */
  width?: number;
  /** Padding on each side, as a fraction of the output width. */
  paddingRatio?: number;
  css?: string;
  /** Opaque background colour. The output is transparent when omitted. */
  background?: string;
}

const DESIGN_DIRECTORY = import.meta.dirname;
const ROOT_DIRECTORY = path.dirname(DESIGN_DIRECTORY);
const SOURCE_DIRECTORY = path.join(DESIGN_DIRECTORY, 'illustrations');
const LOGO_PATH = path.join(DESIGN_DIRECTORY, 'logo.svg');

const PIXEL_RATIO = 3;
const WEBP_OPTIONS = { quality: 70, effort: 5, smartSubsample: true };
/** Alpha values up to this threshold include two overlapping washes of a dark variant. */
const LOW_ALPHA_THRESHOLD = 76;
const LOW_ALPHA_STEP = 2;
const HIGH_ALPHA_STEP = 17;
/** Keeps the logo inside Android's safe zone, a circle of 66 dp on a 108 dp canvas. */
const ADAPTIVE_ICON_PADDING_RATIO = 0.17;

const DARK_CSS = '.wash { opacity: 0.16 }';
const NO_WASH_CSS = '.wash { display: none }';
const SILHOUETTE_CSS = `
  .wash, .veins { display: none }
  [filter] { filter: none }
  #mark { mask: url(#veinMask) }
  #mark path { fill: white }
  #mark .roots { fill: none; stroke: white; stroke-width: 6 }`;

const LOGO_ASSETS: Omit<Asset, 'sourcePath'>[] = [
  {
    outputPath: 'mobile/assets/app/icon.png',
    width: 1024,
    paddingRatio: 0.03,
    background: '#FAF7F3',
  },
  {
    outputPath: 'mobile/assets/app/adaptive-icon.png',
    width: 1024,
    paddingRatio: ADAPTIVE_ICON_PADDING_RATIO,
    css: NO_WASH_CSS,
  },
  {
    outputPath: 'mobile/assets/app/adaptive-icon-monochrome.png',
    width: 1024,
    paddingRatio: ADAPTIVE_ICON_PADDING_RATIO,
    css: SILHOUETTE_CSS,
  },
  { outputPath: 'mobile/assets/app/splash.png', width: 1024 },
  { outputPath: 'mobile/assets/app/splash-dark.png', width: 1024, css: DARK_CSS },
  { outputPath: 'mobile/assets/app/notification-icon.png', width: 96, css: SILHOUETTE_CSS },
  { outputPath: 'console/src/assets/logo.webp', width: 144 },
  { outputPath: 'console/src/assets/favicon.png', width: 64 },
  { outputPath: 'server/kiem/static/icon.png', width: 144 },
];

const CONSOLE_ILLUSTRATION_NAMES = new Set([
  'welcome',
  'empty-state',
  'empty-scans',
  'empty-documents',
  'error',
]);
const SERVER_ILLUSTRATION_NAMES = new Set(['welcome', 'locked']);

function getSourceName(sourcePath: string): string {
  return path.basename(sourcePath, '.svg');
}

function listIllustrationAssets(sourcePath: string): Asset[] {
  const name = getSourceName(sourcePath);
  const assets: Asset[] = [
    { sourcePath, outputPath: `mobile/assets/illustrations/${name}.webp` },
    { sourcePath, outputPath: `mobile/assets/illustrations/${name}-dark.webp`, css: DARK_CSS },
  ];
  if (CONSOLE_ILLUSTRATION_NAMES.has(name)) {
    assets.push(
      { sourcePath, outputPath: `console/src/assets/${name}.webp` },
      { sourcePath, outputPath: `console/src/assets/${name}-dark.webp`, css: DARK_CSS },
    );
  }
  if (SERVER_ILLUSTRATION_NAMES.has(name)) {
    assets.push(
      { sourcePath, outputPath: `server/kiem/static/${name}.webp` },
      { sourcePath, outputPath: `server/kiem/static/${name}-dark.webp`, css: DARK_CSS },
    );
  }
  return assets;
}

/** Lists the assets of `sourceNames`, or of all sources when `sourceNames` is empty. */
async function listAssets(sourceNames: string[]): Promise<Asset[]> {
  const fileNames = await readdir(SOURCE_DIRECTORY);
  const assets = [
    ...fileNames
      .filter((fileName) => fileName.endsWith('.svg'))
      .flatMap((fileName) => listIllustrationAssets(path.join(SOURCE_DIRECTORY, fileName))),
    ...LOGO_ASSETS.map((asset) => ({ ...asset, sourcePath: LOGO_PATH })),
  ];
  if (sourceNames.length === 0) return assets;

  return sourceNames.flatMap((sourceName) => {
    const matches = assets.filter((asset) => getSourceName(asset.sourcePath) === sourceName);
    if (matches.length === 0) throw new Error(`Unknown source name: ${sourceName}`);
    return matches;
  });
}

async function captureAsset(page: Page, definitions: string, asset: Asset): Promise<Buffer> {
  const source = await readFile(asset.sourcePath, 'utf8');
  // A fixed width is captured at PIXEL_RATIO times its size and downsampled by writeAsset.
  const sizeCss = asset.width
    ? `main { width: ${asset.width}px; padding: ${asset.width * (asset.paddingRatio ?? 0)}px }
       main > svg { width: 100%; height: auto }`
    : '';
  await page.setContent(`<!doctype html>
    <style>
      body { margin: 0 }
      main { box-sizing: border-box; width: fit-content }
      main > svg { display: block }
      ${sizeCss}
      ${asset.css ?? ''}
    </style>
    ${definitions}
    <main>${source}</main>`);
  return page.locator('main').screenshot({ omitBackground: true });
}

/**
 * Reduces the number of alpha levels, which dominates the WebP file size. The encoder's own
 * `alphaQuality` option leaves too few low levels and causes banding in the dark wash.
 */
async function quantizeAlpha(screenshot: Buffer): Promise<Sharp> {
  const { data, info } = await sharp(screenshot)
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  for (let offset = info.channels - 1; offset < data.length; offset += info.channels) {
    const alpha = data.readUInt8(offset);
    const step = alpha <= LOW_ALPHA_THRESHOLD ? LOW_ALPHA_STEP : HIGH_ALPHA_STEP;
    data.writeUInt8(Math.round(alpha / step) * step, offset);
  }
  return sharp(data, { raw: { width: info.width, height: info.height, channels: info.channels } });
}

async function writeAsset(screenshot: Buffer, asset: Asset): Promise<void> {
  const outputPath = path.join(ROOT_DIRECTORY, asset.outputPath);
  const isWebp = outputPath.endsWith('.webp');
  const image = isWebp ? await quantizeAlpha(screenshot) : sharp(screenshot);
  if (asset.width) image.resize(asset.width, asset.width);
  if (asset.background) image.flatten({ background: asset.background });
  if (isWebp) image.webp(WEBP_OPTIONS);
  else image.png({ compressionLevel: 9, adaptiveFiltering: true });

  await mkdir(path.dirname(outputPath), { recursive: true });
  const { width, height, size } = await image.toFile(outputPath);
  process.stdout.write(`${asset.outputPath} ${width}x${height} ${Math.ceil(size / 1024)} KB\n`);
}

const assets = await listAssets(process.argv.slice(2));
const definitions = await readFile(path.join(DESIGN_DIRECTORY, 'definitions.svg'), 'utf8');
const browser = await chromium.launch({
  executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
});
try {
  const page = await browser.newPage({
    deviceScaleFactor: PIXEL_RATIO,
    viewport: { width: 1024, height: 1024 },
  });
  for (const asset of assets) {
    await writeAsset(await captureAsset(page, definitions, asset), asset);
  }
} finally {
  await browser.close();
}
