/** Returns the smallest value that is not exceeded by `percentile` percent of `values`. */
export function computePercentile(
  values: Uint8Array | Uint8ClampedArray,
  percentile: number,
): number {
  const histogram = new Uint32Array(256);
  for (const value of values) histogram[value] = (histogram[value] ?? 0) + 1;

  const rank = Math.max(1, Math.ceil((values.length * percentile) / 100));
  let cumulativeCount = 0;
  for (const [value, count] of histogram.entries()) {
    cumulativeCount += count;
    if (cumulativeCount >= rank) return value;
  }
  return 0;
}
