import i18next from 'i18next';

import english from './locales/en.json';
import { hasMouse } from './mediaQueries';

declare module 'i18next' {
  interface ResourceNamespaceMap {
    web: typeof english;
  }
}

export function addWebTranslations(): void {
  i18next.addResourceBundle('en', 'web', english);
  if (hasMouse()) i18next.addResource('en', 'messages', 'readOnly.canReact', english.reactionHint);
}
