import {
  DISCOVER_RADIUS_KM,
  getCoordinates,
  type Coordinates,
  type OptionalCoordinates,
} from '@samesky/contract';

const EARTH_RADIUS_KM = 6371;
const MAP_RADII_KM = [2, 4, 6, 10, 16];

interface Offset {
  eastKm: number;
  northKm: number;
}

/** Lies at the position of its first item. */
interface Cluster<Item> extends Coordinates, Offset {
  items: [Item, ...Item[]];
}

function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** The orthographic projection, which also holds across the antimeridian and at the poles. */
function getOffset(center: Coordinates, point: Coordinates): Offset {
  const centerLat = toRadians(center.lat);
  const pointLat = toRadians(point.lat);
  const lngDelta = toRadians(point.lng - center.lng);
  return {
    eastKm: EARTH_RADIUS_KM * Math.cos(pointLat) * Math.sin(lngDelta),
    northKm:
      EARTH_RADIUS_KM *
      (Math.cos(centerLat) * Math.sin(pointLat) -
        Math.sin(centerLat) * Math.cos(pointLat) * Math.cos(lngDelta)),
  };
}

/** The smallest of a few round radii that shows every item. */
export function getMapRadiusKm(items: { distanceKm: number | null }[]): number {
  if (items.length === 0) return DISCOVER_RADIUS_KM;
  const maxDistanceKm = Math.max(...items.map(item => item.distanceKm ?? 0));
  return MAP_RADII_KM.find(radiusKm => radiusKm >= maxDistanceKm) ?? DISCOVER_RADIUS_KM;
}

/** Groups the items whose square markers, `markerSizeKm` wide, would overlap. */
export function clusterItems<Item extends OptionalCoordinates>(
  center: Coordinates,
  items: Item[],
  markerSizeKm: number,
): Cluster<Item>[] {
  const clusters: Cluster<Item>[] = [];
  for (const item of items) {
    const coordinates = getCoordinates(item);
    if (!coordinates) continue;

    const offset = getOffset(center, coordinates);
    const overlappingCluster = clusters.find(
      ({ eastKm, northKm }) =>
        Math.abs(eastKm - offset.eastKm) <= markerSizeKm &&
        Math.abs(northKm - offset.northKm) <= markerSizeKm,
    );
    if (overlappingCluster) overlappingCluster.items.push(item);
    else clusters.push({ ...coordinates, ...offset, items: [item] });
  }
  return clusters;
}
