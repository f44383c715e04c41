import sharp from 'sharp';

/** Noise gives the clouds and waves the texture by which the labeler tells a sunset. */
const SUNSET_SVG = `
  <svg xmlns="http://www.w3.org/2000/svg" width="640" height="480">
    <defs>
      <linearGradient id="sky" x2="0" y2="1">
        <stop offset="0" stop-color="#3a3560"/>
        <stop offset="0.45" stop-color="#c9603f"/>
        <stop offset="1" stop-color="#ffa838"/>
      </linearGradient>
      <linearGradient id="sea" x2="0" y2="1">
        <stop offset="0" stop-color="#a8562e"/>
        <stop offset="1" stop-color="#2a1f30"/>
      </linearGradient>
      <radialGradient id="glow">
        <stop offset="0.09" stop-color="#fffbe0"/>
        <stop offset="0.14" stop-color="#ffd250"/>
        <stop offset="1" stop-color="#ff8a20" stop-opacity="0"/>
      </radialGradient>
      <filter id="clouds" x="0" y="0" width="1" height="1">
        <feTurbulence type="fractalNoise" baseFrequency="0.005 0.028" numOctaves="5" seed="7"/>
        <feColorMatrix values="0 0 0 0 0.07  0 0 0 0 0.025  0 0 0 0 0.04  3.6 0 0 0 -1.65"/>
      </filter>
      <filter id="waves" x="0" y="0" width="1" height="1">
        <feTurbulence type="fractalNoise" baseFrequency="0.02 0.3" numOctaves="3" seed="3"/>
        <feColorMatrix values="0 0 0 0 0.01  0 0 0 0 0.008  0 0 0 0 0.02  3 0 0 0 -1.15"/>
      </filter>
    </defs>
    <rect width="640" height="320" fill="url(#sky)"/>
    <rect width="640" height="320" filter="url(#clouds)"/>
    <circle cx="370" cy="292" r="190" fill="url(#glow)"/>
    <rect y="320" width="640" height="160" fill="url(#sea)"/>
    <ellipse cx="370" cy="360" rx="70" ry="130" fill="url(#glow)" opacity="0.8"/>
    <rect y="320" width="640" height="160" filter="url(#waves)"/>
    <path d="M0 284l34-7 41 9 30 3 48 17 37 5 44 11H0Z" fill="#1c1218"/>
  </svg>`;

export function drawSunset(): Promise<Buffer> {
  return sharp(Buffer.from(SUNSET_SVG)).jpeg().toBuffer();
}
