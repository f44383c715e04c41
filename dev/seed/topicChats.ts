import type { SeedChat } from './seedTypes';
import chats from './topicChats.json';

const SPEAKER_PAIRS = [
  ['leo', 'priya'],
  ['noor', 'oskar'],
  ['ana_b', 'jun'],
  ['tomas_k', 'noor'],
] as const;

/** Chats without a location. They cover every catalog topic, so any recognized photo finds one. */
export const TOPIC_CHATS: SeedChat[] = chats.map(({ name, topicLabels, texts }, index) => {
  const [admin, member] = SPEAKER_PAIRS[index % SPEAKER_PAIRS.length] ?? SPEAKER_PAIRS[0];
  const [opening = '', answer = '', closing = ''] = texts;
  return {
    name,
    topicLabels,
    readerCount: 8 + ((index * 17) % 50),
    ageMinutes: 2 + ((index * 23) % 90),
    messages: [
      { from: admin, text: opening, reactions: { '👍': 1 + (index % 5) } },
      { from: member, text: answer },
      { from: admin, text: closing },
    ],
  };
});
