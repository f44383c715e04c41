import { colors } from '../src/shared/theme/tokens';
import { refuseUnhandledDrops } from './input/subscribeToFiles';
import { addWebTranslations } from './translations';

/** Makes each colour token a CSS variable for the style sheets. */
function defineColorVariables(): void {
  for (const [name, color] of Object.entries(colors)) {
    document.documentElement.style.setProperty(`--${name}`, color);
  }
}

/** A browser loads a font at its first use, by which time the page can be offline. */
function loadFonts(): void {
  void Promise.allSettled([...document.fonts].map(font => font.load()));
}

export function preparePage(): void {
  addWebTranslations();
  defineColorVariables();
  loadFonts();
  refuseUnhandledDrops();
}
