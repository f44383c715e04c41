import pluralize from 'pluralize';

import { BROAD_ENTRIES, SPECIFIC_ENTRIES, type CatalogEntry, type TopicCategory } from './catalog';

export type { TopicCategory };

export interface Topic {
  label: string;
  category: TopicCategory;
  /** A Material icon name. */
  icon: string;
  synonyms: readonly string[];
  /** True for the label of a whole category, such as "food". */
  isBroad: boolean;
}

export const TOPIC_CATEGORIES = Object.keys(BROAD_ENTRIES) as TopicCategory[];

function createTopic(entry: CatalogEntry, category: TopicCategory, isBroad: boolean): Topic {
  const [label, icon, synonyms] = entry;
  return { label, category, icon, synonyms, isBroad };
}

export const TOPICS: readonly Topic[] = TOPIC_CATEGORIES.flatMap(category => [
  createTopic(BROAD_ENTRIES[category], category, true),
  ...SPECIFIC_ENTRIES[category].map(entry => createTopic(entry, category, false)),
]);

const topicsBySpelling = new Map<string, Topic>();
for (const topic of TOPICS) {
  for (const name of [topic.label, ...topic.synonyms]) {
    topicsBySpelling.set(name, topic);
    topicsBySpelling.set(pluralize.singular(name), topic);
    topicsBySpelling.set(pluralize.plural(name), topic);
  }
}

/** Soft hyphens, zero-width spaces and direction marks, which pasted text often carries. */
const FORMAT_CHARACTER_PATTERN = /[\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060-\u2069]/g;

/** `toLowerCase` alone leaves "ß" different from "SS", and a dot above the "i" of "İ". */
function foldCase(text: string): string {
  return text
    .toLowerCase()
    .replace(/ß/g, 'ss')
    .replace(/i\u0307/g, 'i');
}

/** Applies NFKC, folds case, collapses whitespace and removes a leading "#". */
export function foldLabel(text: string): string {
  return foldCase(text.replace(FORMAT_CHARACTER_PATTERN, '').normalize('NFKC'))
    .replace(/[‘’]/g, "'")
    .replace(/^[\s#]+/, '')
    .replace(/\s+/g, ' ')
    .trim();
}

export function findTopic(text: string): Topic | undefined {
  return topicsBySpelling.get(foldLabel(text));
}

/** Returns the form in which labels are stored and compared: "#Soccer" → "football match". */
export function normalizeLabel(text: string): string {
  return findTopic(text)?.label ?? foldLabel(text);
}

export function getBroadLabel(category: TopicCategory): string {
  const [label] = BROAD_ENTRIES[category];
  return label;
}
