import '../../core/i18n/i18n';

import { formatCount } from './formatCount';
import { createTimeFormatter } from './timeFormatter';

const NOW = new Date(2027, 0, 8, 18, 45);
const formatter = createTimeFormatter({ locale: 'en-GB', uses24HourClock: true });

it.each([
  [940, '940'],
  [1000, '1k'],
  [2450, '2.4k'],
  [12_900, '12k'],
  [999_999, '999k'],
  [1_250_000, '1.2M'],
])('formats the count %d as %s', (count, expected) => {
  expect(formatCount(count)).toBe(expected);
});

it.each([
  [new Date(2027, 0, 8, 0, 1), 'Today'],
  [new Date(2027, 0, 7, 23, 59), 'Yesterday'],
  [new Date(2027, 0, 2), '2 Jan'],
  [new Date(2026, 11, 31), '31 Dec 2026'],
])('names the local day of %s as %s', (time, expected) => {
  expect(formatter.formatDay(time.toISOString(), NOW)).toBe(expected);
});

it.each([
  [new Date(2027, 0, 8, 9, 5), '09:05'],
  [new Date(2027, 0, 6), 'Wed'],
  [new Date(2027, 0, 1), '1 Jan'],
])('shows %s in a list as %s', (time, expected) => {
  expect(formatter.formatListTime(time.toISOString(), NOW)).toBe(expected);
});

it("follows the device's 12-hour clock", () => {
  const { formatTime } = createTimeFormatter({ locale: 'en-US', uses24HourClock: false });

  expect(formatTime(NOW.toISOString())).toMatch(/^6:45\sPM$/);
});
