import type { SeedChat } from './seedTypes';

/** Chats with a location. All lie in Lisbon, around 38.71, -9.14. */
export const LOCAL_CHATS: SeedChat[] = [
  {
    name: 'Harbour sunsets',
    topicLabels: ['sunset', 'harbour', 'sea'],
    location: { lat: 38.7, lng: -9.16 },
    readerCount: 124,
    ageMinutes: 1,
    messages: [
      { from: 'mira', text: 'Thin high cloud tonight, so it should be a good one' },
      {
        from: 'mira',
        text: 'From the end of the pier',
        artwork: 'sunset',
        reactions: { '😍': 12, '🔥': 4 },
        replies: [
          { from: 'ana_b', text: 'Which pier is this?' },
          { from: 'mira', text: 'The old one, past the fish market' },
          { from: 'sam', text: 'Great shot' },
        ],
      },
      { from: 'tomas_k', text: "Same sky from the ferry. It's turning pink over the hills." },
      { from: 'sam', text: "I'm by the lighthouse. Is it worth walking over?" },
      { from: 'mira', text: 'Ten more minutes of this' },
    ],
  },
  {
    name: 'Derby night, east stand',
    topicLabels: ['football match', 'stadium'],
    location: { lat: 38.74, lng: -9.15 },
    readerCount: 128,
    ageMinutes: 4,
    otherMembers: ['sam'],
    messages: [
      { from: 'leo', text: 'Gate 14 has no queue at all' },
      { from: 'oskar', text: 'Two changes at the back. Brave.' },
      { from: 'ana_b', text: 'Who brought the drum in row 20? Never stop', reactions: { '😂': 9 } },
      { from: 'leo', text: 'That was offside by a whole metre' },
      { from: 'oskar', text: 'Looked level from up here' },
      { from: 'leo', text: 'GOAL', reactions: { '🔥': 31 } },
      { from: 'noor', text: 'Missed it. I was buying chips.' },
      { from: 'oskar', text: 'Please go and buy more chips', reactions: { '😂': 18 } },
      { from: 'leo', text: 'Five added minutes' },
      { from: 'ana_b', text: 'What a save' },
    ],
  },
  {
    name: 'Old Town neighbours',
    topicLabels: ['city street', 'city', 'market'],
    location: { lat: 38.71, lng: -9.14 },
    readerCount: 96,
    ageMinutes: 50,
    messages: [
      { from: 'noor', text: 'The steps by the bakery are closed until Friday' },
      { from: 'jun', text: 'Found a set of keys on a green lanyard. They are at the kiosk.' },
      { from: 'priya', text: "Those are my neighbour's, thank you!", reactions: { '❤️': 6 } },
    ],
  },
  {
    name: 'Cold water swimmers',
    topicLabels: ['sea', 'swimming', 'beach'],
    location: { lat: 38.69, lng: -9.24 },
    readerCount: 43,
    ageMinutes: 1500,
    messages: [
      { from: 'oskar', text: '14 degrees and flat calm. Eight tomorrow at the slipway?' },
      { from: 'sam', text: "I'm in. First time without a wetsuit." },
      { from: 'priya', text: "Keep it under five minutes. I'll bring the tea." },
    ],
  },
  {
    name: 'Ask a film editor',
    topicLabels: ['cinema'],
    type: 'interview',
    location: { lat: 38.76, lng: -9.16 },
    readerCount: 84,
    ageMinutes: 200,
    otherMembers: ['sam'],
    messages: [
      { from: 'noor', text: 'Jun has edited eleven features. Which scene was the hardest?' },
      {
        from: 'jun',
        text: 'A dinner with nine people, where every glance changed who seemed to be lying.',
        reactions: { '😮': 7 },
      },
      { from: 'noor', text: 'How did you know when it was right?' },
      {
        from: 'jun',
        text: 'We cut that scene twice, and kept the one that made the room go quiet',
        reactions: { '👍': 14 },
      },
    ],
  },
  {
    name: 'Sunday hike crew',
    topicLabels: ['hiking'],
    privacy: 'private',
    location: { lat: 38.79, lng: -9.39 },
    readerCount: 3,
    ageMinutes: 3000,
    messages: [
      { from: 'sam', text: 'The 8:41 train, then the long way up?' },
      { from: 'tomas_k', text: 'Only if the long way passes the pastry shop' },
    ],
  },
];
