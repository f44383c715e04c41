/** 940 → "940", 2,450 → "2.4k". Hermes on iOS has no compact number notation. */
export function formatCount(count: number): string {
  if (count < 1000) return String(count);
  const [divisor, suffix] = count < 1_000_000 ? [1000, 'k'] : [1_000_000, 'M'];
  const tenths = Math.floor((count * 10) / divisor);
  return `${tenths < 100 ? tenths / 10 : Math.floor(tenths / 10)}${suffix}`;
}
