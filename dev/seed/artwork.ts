import sharp from 'sharp';

const PALETTES = {
  sunset: { sky: ['#b04a8a', '#ff8a5c', '#ffd08a'], sea: ['#b04a8a', '#5c2f68'], hills: '#47286a' },
  sunrise: {
    sky: ['#4f8fb5', '#9ad3c6', '#fff0c9'],
    sea: ['#3d84ab', '#27527f'],
    hills: '#47286a',
  },
  forest: { sky: ['#5fa8d3', '#bfe3d0', '#f3f0c4'], sea: ['#3f9d8b', '#1d5560'], hills: '#1f5a45' },
  night: { sky: ['#141a50', '#37328a', '#8a5bb0'], sea: ['#2f2f7d', '#12163f'], hills: '#171440' },
} as const;

export type ArtworkName = keyof typeof PALETTES;

/** Draws a seascape as a JPEG, so that the seed needs no photograph. */
export function drawArtwork(name: ArtworkName): Promise<Buffer> {
  const { sky, sea, hills } = PALETTES[name];
  const reflections = [250, 210, 170, 130, 90].map(
    (width, index) =>
      `<rect x="${690 - width / 2}" y="${615 + index * 48}" width="${width}" height="12" rx="6"
        fill="#fff0c9" opacity="${0.85 - index * 0.15}"/>`,
  );
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900">
      <linearGradient id="sky" x2="0" y2="1">
        <stop stop-color="${sky[0]}"/>
        <stop offset="0.55" stop-color="${sky[1]}"/>
        <stop offset="1" stop-color="${sky[2]}"/>
      </linearGradient>
      <linearGradient id="sea" x2="0" y2="1">
        <stop stop-color="${sea[0]}"/>
        <stop offset="1" stop-color="${sea[1]}"/>
      </linearGradient>
      <rect width="1200" height="590" fill="url(#sky)"/>
      <circle cx="690" cy="500" r="235" fill="#fff0c9" opacity="0.2"/>
      <circle cx="690" cy="500" r="125" fill="#fff0c9"/>
      <path d="M0 375C95 325 180 345 250 410S420 540 545 590H0Z" fill="${hills}"/>
      <path d="M1200 455C1075 465 980 520 860 590H1200Z" fill="${hills}"/>
      <rect y="590" width="1200" height="310" fill="url(#sea)"/>
      ${reflections.join('')}
    </svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 92 }).toBuffer();
}
