import { findTopic, type TopicCategory } from '@samesky/contract';

import type { IconName } from '../components/Icon';
import { avatarColors, gradients } from './tokens';

export interface CoverAppearance {
  icon: IconName;
  gradient: readonly [string, string];
}

const CATEGORY_GRADIENTS: Record<TopicCategory, CoverAppearance['gradient']> = {
  animals: gradients.green,
  city: gradients.violet,
  drinks: gradients.rose,
  events: gradients.rose,
  food: gradients.amber,
  'going-out': gradients.violet,
  hobbies: gradients.indigo,
  nature: gradients.teal,
  sport: gradients.teal,
  transport: gradients.blue,
  weather: gradients.accent,
};

const DEFAULT_APPEARANCES = {
  chat: { icon: 'forum', gradient: gradients.blue },
  interview: { icon: 'mic', gradient: gradients.violet },
  channel: { icon: 'campaign', gradient: gradients.indigo },
} satisfies Record<string, CoverAppearance>;

export type CoverKind = keyof typeof DEFAULT_APPEARANCES;

export function getTopicIcon(label: string): IconName {
  return (findTopic(label)?.icon ?? 'tag') as IconName;
}

/** Follows the first of `labels` that is in the topic catalog. */
export function getCoverAppearance(kind: CoverKind, labels: readonly string[]): CoverAppearance {
  const topic = labels.map(findTopic).find(candidate => candidate !== undefined);
  if (!topic || kind === 'interview') return DEFAULT_APPEARANCES[kind];
  return { icon: getTopicIcon(topic.label), gradient: CATEGORY_GRADIENTS[topic.category] };
}

/** The colour of a user's default avatar, and of their name in a chat. */
export function getUserColor(userId: string): string {
  const colorIndex = parseInt(userId.slice(0, 8), 16) % avatarColors.length;
  return avatarColors[colorIndex] ?? avatarColors[0];
}
