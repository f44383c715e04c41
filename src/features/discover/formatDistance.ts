import type { TFunction } from 'i18next';

export function formatDistance(t: TFunction<'discover'>, distanceKm: number): string {
  if (distanceKm < 1) return t('row.underOneKm');
  return t('row.distance', { distanceKm: Math.round(distanceKm) });
}
