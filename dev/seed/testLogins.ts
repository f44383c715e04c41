/** Seeded accounts with a verified email. */
export const TEST_LOGINS = [
  { username: 'sam', email: 'sam@samesky.test' },
  { username: 'mira', email: 'mira@samesky.test' },
  { username: 'ines', email: 'ines@samesky.test' },
];
