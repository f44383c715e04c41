import './onnxTestSetup';

import sharp, { type Sharp } from 'sharp';

import { decodeImage } from '../../imaging/decodeImage';
import { NUDITY_SCORE_THRESHOLD } from './nudityThreshold';
import {
  loadTopicClassifier,
  type TopicClassification,
  type TopicClassifier,
} from './topicClassifier';

const SIZE = { width: 800, height: 600 };
/** Jest resolves the CommonJS build of `nsfwjs`, which is slow to load. */
const LOAD_TIMEOUT_MS = 300_000;
const NO_LABELS = { labels: [], alternativeLabels: [] };

function drawScene(backgroundColours: string[], shapes = ''): Sharp {
  const stops = backgroundColours.map(
    (colour, index) =>
      `<stop offset="${index / (backgroundColours.length - 1)}" stop-color="${colour}"/>`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${SIZE.width}" height="${SIZE.height}">
    <linearGradient id="background" x2="0" y2="1">${stops.join('')}</linearGradient>
    <filter id="glow" x="-1" y="-2" width="3" height="5"><feGaussianBlur stdDeviation="9"/></filter>
    <rect width="100%" height="100%" fill="url(#background)"/>${shapes}
  </svg>`;
  return sharp(Buffer.from(svg)).removeAlpha();
}

function drawSunset(): Sharp {
  return drawScene(
    ['#4a3560', '#d9582b', '#ffb030', '#7a2408'],
    `<g filter="url(#glow)">
      <circle cx="420" cy="390" r="42" fill="#fff6c8"/>
      <ellipse cx="220" cy="210" rx="190" ry="14" fill="#7c3436"/>
      <ellipse cx="600" cy="280" rx="170" ry="10" fill="#a8442a"/>
    </g>
    <path d="M0 430 Q150 395 300 425 T560 420 T800 430 V600 H0Z" fill="#160a08"/>`,
  );
}

function drawNoise(mean: number): Sharp {
  const noise = { type: 'gaussian', mean, sigma: 6 } as const;
  return sharp({ create: { ...SIZE, channels: 3, background: 'black', noise } });
}

function drawTreeInFog(): Sharp {
  const tree = '<path d="M400 280 L450 440 H406 V480 H394 V440 H350Z" fill="#a9acae"/>';
  return drawScene(['#cfd1d3', '#b8bbbc'], tree);
}

function drawMoonAtNight(): Sharp {
  return drawScene(['#020204', '#04050a'], '<circle cx="560" cy="160" r="20" fill="#eee"/>');
}

describe('classifyImage', () => {
  let classifier: TopicClassifier;

  beforeAll(async () => {
    classifier = await loadTopicClassifier();
  }, LOAD_TIMEOUT_MS);

  async function classifyDrawing(drawing: Sharp): Promise<TopicClassification> {
    return classifier.classifyImage(await decodeImage(await drawing.png().toBuffer()));
  }

  it('labels a drawn sunset', async () => {
    const { labels } = await classifyDrawing(drawSunset());

    expect(labels).toEqual(['sunset']);
  });

  it.each<[string, (drawing: Sharp) => Sharp]>([
    ['dim', drawing => drawing.linear(0.3, 0)],
    ['slightly blurred', drawing => drawing.blur(3)],
    ['portrait', drawing => drawing.resize(900, 1600)],
    [
      'tilted',
      drawing => drawing.rotate(12).extract({ left: 150, top: 150, width: 600, height: 450 }),
    ],
  ])('recognizes a %s sunset', async (_description, distortDrawing) => {
    const { labels } = await classifyDrawing(distortDrawing(drawSunset()));

    expect(labels[0]).toBe('sunset');
  });

  it.each<[string, () => Sharp]>([
    ['black', () => drawScene(['black', 'black'])],
    ['white', () => drawScene(['white', 'white'])],
    ['solid blue', () => drawScene(['#4a90d9', '#4a90d9'])],
    ['noisy black', () => drawNoise(8)],
    ['noisy grey', () => drawNoise(128)],
    ['shaded but blank', () => drawScene(['#e8e2d8', '#a09a90'])],
    ['heavily blurred', () => drawSunset().blur(30)],
  ])('gives a %s frame no labels', async (_description, drawFrame) => {
    expect(await classifyDrawing(drawFrame())).toMatchObject(NO_LABELS);
  });

  it.each<[string, () => Sharp]>([
    ['a tree in fog', drawTreeInFog],
    ['the moon at night', drawMoonAtNight],
    ['a cloudless sky', () => drawScene(['#2f6fd0', '#a8cdf0'])],
  ])('offers topics for %s', async (_description, drawFrame) => {
    const { alternativeLabels } = await classifyDrawing(drawFrame());

    expect(alternativeLabels).not.toHaveLength(0);
  });

  it.each([
    [1, 1],
    [1600, 1],
    [1, 1600],
  ])('gives an image of %d × %d pixels no labels', async (width, height) => {
    const drawing = drawSunset().resize(width, height, { fit: 'fill' });

    expect(await classifyDrawing(drawing)).toMatchObject(NO_LABELS);
  });

  it('scores a landscape below the nudity threshold', async () => {
    const { nudityScore } = await classifyDrawing(drawSunset());

    expect(nudityScore).toBeGreaterThan(0);
    expect(nudityScore).toBeLessThan(NUDITY_SCORE_THRESHOLD);
  });
});
