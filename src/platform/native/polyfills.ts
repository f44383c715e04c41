// Hermes lacks `Intl.PluralRules`, which i18next uses to select plural forms.
// Matching any locale other than `en` would also need `Intl.Locale`.
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
