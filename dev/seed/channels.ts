import type { SeedChannel } from './seedTypes';

export const CHANNELS: SeedChannel[] = [
  {
    owner: 'ines',
    name: 'Chasing Light',
    description: 'Where to stand and when, for people who only carry a phone.',
    tag: 'sunset',
    artwork: 'sunrise',
    location: { lat: 38.72, lng: -9.13 },
    followers: ['sam', 'mira', 'tomas_k'],
    readerCount: 120,
    posts: [
      {
        ageMinutes: 7000,
        artwork: 'night',
        text: 'Stay for twenty minutes after the sun has gone.\n\nEveryone packs up too early. The deep blue comes later, just as the street lights switch on, and it lasts about as long as a cup of tea.',
        comments: [{ from: 'mira', text: 'Tried this last night and had the pier to myself' }],
      },
      {
        ageMinutes: 2900,
        text: "Tap the brightest cloud, then drag the exposure down. That's the whole trick.",
      },
      {
        ageMinutes: 95,
        artwork: 'sunrise',
        text: "Three spots for tomorrow's sunrise. The fog lifts around seven, so get above it early and keep the water on your left.\n\nFirst, the terrace behind the chapel. Second, the path above the old fort. Third, the top deck of the first ferry, if you would rather sit down.",
        comments: [
          {
            from: 'tomas_k',
            text: 'Is the path to the second one open before six?',
            reactions: { '👍': 5 },
          },
          { from: 'ines', text: 'It is. Bring a torch for the last stretch.' },
          { from: 'sam', text: 'Went last week on your advice. Worth the alarm.' },
          {
            from: 'mira',
            text: 'Anyone want to share a ride from the station?',
            replies: [
              { from: 'tomas_k', text: 'I have two seats' },
              { from: 'mira', text: 'Perfect, see you at 5:30' },
            ],
          },
        ],
      },
    ],
  },
  {
    owner: 'oskar',
    name: 'Slow Walks',
    description: 'One short walk a week, always reachable by train.',
    tag: 'hiking',
    artwork: 'forest',
    followers: ['priya'],
    readerCount: 85,
    posts: [
      {
        ageMinutes: 600,
        artwork: 'forest',
        text: 'Six flat kilometres around the reservoir. Go anticlockwise, so that the café comes at the end and the sun stays behind you.',
        comments: [
          { from: 'priya', text: 'Fine with a pushchair?' },
          { from: 'oskar', text: 'All but one stile, and there is a way round it.' },
        ],
      },
    ],
  },
  {
    owner: 'priya',
    name: 'Bread Notes',
    description: 'What I baked, what went wrong and what I will change.',
    tag: 'bread',
    followers: ['jun'],
    readerCount: 30,
    posts: [
      {
        ageMinutes: 1400,
        text: 'A cold kitchen needs time, not more yeast. Watch the dough and ignore the clock.',
      },
    ],
  },
  {
    owner: 'jun',
    name: 'After Dark',
    description: 'The city between the last tram and the first.',
    tag: 'city at night',
    artwork: 'night',
    followers: ['noor'],
    readerCount: 52,
    posts: [
      {
        ageMinutes: 900,
        artwork: 'night',
        text: 'The full moon rises behind the bridge on Friday. Be on the east quay by nine.',
      },
    ],
  },
];
