import { findTopic, foldLabel, TOPICS, type TopicCompletions } from '@samesky/contract';
import { compact, deburr, uniq } from 'es-toolkit';

import type { AppContext } from '../../context';

const COMPLETION_MAX_COUNT = 20;
/** Leaves room for public labels when a short query matches much of the catalog. */
const CATALOG_COMPLETION_MAX_COUNT = 12;

const BROAD_LABELS = TOPICS.filter(topic => topic.isBroad).map(topic => topic.label);

function hasWordPrefix(name: string, prefix: string): boolean {
  return ` ${name}`.includes(` ${prefix}`);
}

function listCatalogCompletions(prefix: string): string[] {
  const topics = compact([
    findTopic(prefix),
    ...TOPICS.filter(({ label }) => label.startsWith(prefix)),
    ...TOPICS.filter(({ label }) => hasWordPrefix(label, prefix)),
    ...TOPICS.filter(({ synonyms }) => synonyms.some(name => hasWordPrefix(name, prefix))),
  ]);
  return uniq(topics)
    .slice(0, CATALOG_COMPLETION_MAX_COUNT)
    .map(topic => topic.label);
}

async function listCompletions({ repositories }: AppContext, prefix: string): Promise<string[]> {
  const publicLabels = await repositories.publicLabels.listLabelCompletions(
    prefix,
    COMPLETION_MAX_COUNT,
  );
  const labels = uniq([...listCatalogCompletions(deburr(prefix)), ...publicLabels]);
  return labels.slice(0, COMPLETION_MAX_COUNT);
}

/** Catalog topics come before public labels. An empty query lists the broad labels. */
export async function completeTopic(context: AppContext, query: string): Promise<TopicCompletions> {
  const prefix = foldLabel(query);
  const labels = prefix === '' ? BROAD_LABELS : await listCompletions(context, prefix);
  return { items: labels.map(label => ({ label })), nextCursor: null };
}
