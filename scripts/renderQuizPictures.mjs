// Renders the pictures of the quiz games and EcoSchool to PNG. As image files they stay out of
// the guest page's JavaScript. Run `npm run generate:quiz-pictures` after changing a drawing.
import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

const ASSET_DIRECTORY = path.resolve(import.meta.dirname, '../assets');
const PICTURE_SIZE_PX = 384;
const SILHOUETTE_SIZE_PX = 168;
const SIZE_SUBJECT_SIZE_PX = 600;
const SCENE_PIXEL_RATIO = 3;
// Visible on both the light and the dark theme.
const SILHOUETTE_COLOR = '#7f9685';

// Pictures from Microsoft's Fluent Emoji (MIT), as { output name: icon name }.
const WASTE_KIND_ICONS = {
  newspaper: 'newspaper',
  'cardboard-box': 'package',
  envelope: 'envelope',
  'writing-paper': 'page-facing-up',
  'food-tin': 'canned-food',
  'soap-bottle': 'lotion-bottle',
  'juice-carton': 'beverage-box',
  'stale-bread': 'bread',
  'fallen-leaves': 'fallen-leaf',
  'limp-carrot': 'carrot',
  'wilted-flower': 'wilted-flower',
  battery: 'battery',
  'old-phone': 'mobile-phone',
  'mercury-thermometer': 'thermometer',
  medicine: 'pill',
  toothbrush: 'toothbrush',
  sponge: 'sponge',
  plaster: 'adhesive-bandage',
  receipt: 'receipt',
  balloon: 'balloon',
};
const SIZE_ICONS = {
  ladybird: 'lady-beetle',
  honeybee: 'honeybee',
  'sweet-chestnut': 'chestnut',
  egg: 'egg',
  apple: 'red-apple',
  'monarch-butterfly': 'butterfly',
  'fly-agaric': 'mushroom',
  hedgehog: 'hedgehog',
  pineapple: 'pineapple',
  rabbit: 'rabbit',
  mallard: 'duck',
  'eagle-owl': 'owl',
  dodo: 'dodo',
  badger: 'badger',
  'emperor-penguin': 'penguin',
  flamingo: 'flamingo',
  kangaroo: 'kangaroo',
  'giant-tortoise': 'turtle',
  hippo: 'hippopotamus',
  llama: 'llama',
  'white-rhino': 'rhinoceros',
  bison: 'bison',
  dromedary: 'camel',
  mammoth: 'mammoth',
  elephant: 'elephant',
  giraffe: 'giraffe',
  saguaro: 'cactus',
  brachiosaurus: 'sauropod',
  'coconut-palm': 'palm-tree',
  football: 'soccer-ball',
  adult: 'person-standing-medium',
  house: 'house',
};
const SCHOOL_ICON_NAMES = [
  'baby-chick',
  'bat',
  'bathtub',
  'bicycle',
  'bird',
  'bug',
  'butterfly',
  'chipmunk',
  'cloud-with-rain',
  'crescent-moon',
  'droplet',
  'factory',
  'fallen-leaf',
  'globe-showing-europe-africa',
  'graduation-cap',
  'hedgehog',
  'herb',
  'high-voltage',
  'honeybee',
  'hourglass-not-done',
  'house',
  'ice',
  'leaf-fluttering-in-wind',
  'microbe',
  'microscope',
  'mushroom',
  'open-book',
  'owl',
  'recycling-symbol',
  'red-apple',
  'seedling',
  'shield',
  'sun',
  'sun-behind-cloud',
  'sun-behind-rain-cloud',
  'sunflower',
  'tulip',
  'turtle',
  'warning',
  'water-wave',
  'wood',
  'worm',
];

async function loadIcon(iconName) {
  const { default: icon } = await import(`@iconify-icons/fluent-emoji-flat/${iconName}.js`);
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 32 32">${icon.body}</svg>`;
}

/** Returns { output name: SVG text }. */
async function loadIcons(iconNames) {
  const entries = Object.entries(iconNames).map(async ([name, iconName]) => [
    name,
    await loadIcon(iconName),
  ]);
  return Object.fromEntries(await Promise.all(entries));
}

/** Returns { file name without extension: SVG text }. */
async function loadDrawings(relativeDirectory) {
  const directory = path.join(ASSET_DIRECTORY, relativeDirectory);
  const fileNames = (await readdir(directory)).filter((fileName) => fileName.endsWith('.svg'));
  const entries = fileNames.map(async (fileName) => [
    path.basename(fileName, '.svg'),
    await readFile(path.join(directory, fileName), 'utf8'),
  ]);
  return Object.fromEntries(await Promise.all(entries));
}

function rasterise(svg, sizePx) {
  return sharp(Buffer.from(svg)).resize(sizePx, sizePx, { fit: 'inside' });
}

function renderPicture(svg) {
  return rasterise(svg, PICTURE_SIZE_PX);
}

function renderScene(svg) {
  return sharp(Buffer.from(svg), { density: 72 * SCENE_PIXEL_RATIO });
}

/** Crops to the drawn pixels, so that the image's width and height are the subject's. */
async function renderCropped(svg) {
  const image = await rasterise(svg, SIZE_SUBJECT_SIZE_PX).png().toBuffer();
  // The threshold ignores faint pixels, such as the shadow under a tree.
  return sharp(image).trim({ background: 'transparent', threshold: 50 });
}

/** Dots the edge of every shape, then erases the dots that the picture itself would cover. */
async function renderSilhouette(svg) {
  const applyStyle = (css) => svg.replace('</svg>', `<style>${css}</style></svg>`);
  const shape = await rasterise(svg, SILHOUETTE_SIZE_PX).png().toBuffer();
  const dots = applyStyle(
    `* { fill: none !important; stroke: ${SILHOUETTE_COLOR} !important; stroke-width: 1.7 !important; stroke-dasharray: 1.3 1.1; stroke-linecap: butt !important }`,
  );
  const fill = await sharp(shape)
    .composite([{ input: await createFill(`${SILHOUETTE_COLOR}40`), blend: 'in' }])
    .png()
    .toBuffer();
  return rasterise(dots, SILHOUETTE_SIZE_PX).composite([
    { input: shape, blend: 'dest-out' },
    { input: fill },
  ]);
}

function createFill(background) {
  const create = { width: SILHOUETTE_SIZE_PX, height: SILHOUETTE_SIZE_PX, channels: 4, background };
  return sharp({ create }).png().toBuffer();
}

/** Returns { output name: width divided by height }. */
async function writePictures(relativeDirectory, drawings, render) {
  const directory = path.join(ASSET_DIRECTORY, 'games', relativeDirectory);
  await mkdir(directory, { recursive: true });
  const aspectRatios = {};
  for (const [name, svg] of Object.entries(drawings)) {
    const image = await render(svg);
    const outputPath = path.join(directory, `${name}.png`);
    const { width, height } = await image.png({ palette: true, dither: 0 }).toFile(outputPath);
    aspectRatios[name] = Number((width / height).toFixed(3));
  }
  return aspectRatios;
}

const trees = await loadDrawings('art/trees');
delete trees.unknown;
const leaves = await loadDrawings('art/leaves');
const wasteKinds = {
  ...(await loadIcons(WASTE_KIND_ICONS)),
  ...(await loadDrawings('games/waste/source/kinds')),
};
const sizePictures = {
  ...(await loadIcons(SIZE_ICONS)),
  ...(await loadDrawings('games/size/source')),
  'oak-leaf': leaves['english-oak'],
  oak: trees.oak,
  birch: trees.birch,
  spruce: trees.spruce,
};
const schoolPictures = {
  ...(await loadIcons(Object.fromEntries(SCHOOL_ICON_NAMES.map((name) => [name, name])))),
  ...(await loadDrawings('games/school/source')),
};

await writePictures('quiz', await loadDrawings('games/quiz/source'), renderScene);
await writePictures('waste', await loadDrawings('games/waste/source'), renderScene);
await writePictures('waste', { hedgehog: await loadIcon('hedgehog') }, async (svg) =>
  renderPicture(svg).flop(),
);
await writePictures('waste/kinds', wasteKinds, renderPicture);
await writePictures('waste/silhouettes', wasteKinds, renderSilhouette);
await writePictures('leaf/leaves', leaves, renderPicture);
await writePictures('leaf/trees', trees, renderPicture);
await writePictures('school', schoolPictures, renderPicture);
const sizeAspectRatios = await writePictures('size', sizePictures, renderCropped);
await writeFile(
  path.join(ASSET_DIRECTORY, 'games/size/aspectRatios.json'),
  `${JSON.stringify(sizeAspectRatios, null, 2)}\n`,
);
