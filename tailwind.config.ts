import { mapValues } from 'es-toolkit';
import nativewindPreset from 'nativewind/preset';
import type { Config } from 'tailwindcss';

import { colors, fonts, radii, typeScale } from './src/shared/theme/tokens';

export default {
  content: ['./{src,web}/**/*.{ts,tsx}'],
  presets: [nativewindPreset],
  darkMode: 'class',
  theme: {
    colors: { ...colors, transparent: 'transparent' },
    fontFamily: mapValues(fonts, font => [font]),
    fontSize: mapValues(typeScale, type => [`${type.fontSize}px`, `${type.lineHeight}px`]),
    extend: { borderRadius: mapValues(radii, radius => `${radius}px`) },
  },
} satisfies Config;
