import { clusterItems, getMapRadiusKm } from './mapLayout';

describe('getMapRadiusKm', () => {
  it.each([
    [[0], 2],
    [[1.1, 4], 4],
    [[4.1, 1.1], 6],
    [[24.5], 25],
    [[], 25],
  ])('fits the distances %j into %d km', (distances, expectedRadiusKm) => {
    expect(getMapRadiusKm(distances.map(distanceKm => ({ distanceKm })))).toBe(expectedRadiusKm);
  });
});

describe('clusterItems', () => {
  it.each([
    ['to the north', { lat: 60, lng: 10 }, { lat: 60.1, lng: 10 }, 0, 11.1],
    ['to the west', { lat: 60, lng: 10 }, { lat: 60, lng: 9.9 }, -5.6, 0],
    ['across the antimeridian', { lat: 0, lng: 179.95 }, { lat: 0, lng: -179.95 }, 11.1, 0],
    ['across the pole', { lat: 89.95, lng: 0 }, { lat: 89.95, lng: 180 }, 0, 11.1],
  ])('projects an item %s', (_title, center, item, eastKm, northKm) => {
    expect(clusterItems(center, [item], 0)).toMatchObject([
      { eastKm: expect.closeTo(eastKm, 1), northKm: expect.closeTo(northKm, 1) },
    ]);
  });

  it('groups the items whose markers would overlap', () => {
    const first = { lat: 0, lng: 0 };
    const distant = { lat: 0.05, lng: 0 };
    const adjacent = { lat: 0.01, lng: 0.01 };

    const clusters = clusterItems(first, [first, distant, adjacent], 2);

    expect(clusters.map(cluster => cluster.items)).toEqual([[first, adjacent], [distant]]);
  });

  it('groups items at the same position for a marker size of 0', () => {
    const item = { lat: 0.01, lng: 0.02 };

    expect(clusterItems({ lat: 0, lng: 0 }, [item, item], 0)).toHaveLength(1);
  });
});
