import { isPlainObject, partition } from 'es-toolkit';
import fc from 'fast-check';

import { listDeclaredRoutes } from '../../../bench/routes/listDeclaredRoutes';
import { listErrorLines } from '../listErrorLines';
import { setUpTestBackend } from '../testBackend';
import { createFixture, type Fixture } from './fixture';
import {
  createMutationArbitrary,
  getRunParameters,
  listPaths,
  MALFORMED_VALUES,
  replaceValue,
} from './mutations';
import { sendRouteRequest, type RouteInput } from './sendRouteRequest';
import { ROUTES_WITHOUT_INPUT, VALID_REQUESTS } from './validRequests';

/** Its 200 response reports a malformed name as unavailable. */
const AVAILABILITY_ROUTE = 'GET /usernames/:name/available';
const [READING_ROUTES, WRITING_ROUTES] = partition(Object.keys(VALID_REQUESTS), route =>
  route.startsWith('GET'),
);
const RUNS_PER_INPUT = 8;

const backend = setUpTestBackend();

/** A client chooses the values in `params`, `query` and `form`, but cannot replace those objects. */
function listInputPaths(input: RouteInput): string[][] {
  return listPaths(input).filter(
    ([part, key]) => key !== undefined || part === 'body' || part === 'position',
  );
}

/** In a URL any value becomes search text, and an object of unknown keys is an empty body. */
function isTolerated(path: string[], value: unknown): boolean {
  return path.join('.') === 'query.query' || (path.join('.') === 'body' && isPlainObject(value));
}

/** The unchanged request must succeed, which shows that its mutations can reach the SQL. */
async function expectNoServerError(fixture: Fixture, route: string) {
  const input = await VALID_REQUESTS[route](fixture);
  const paths = listInputPaths(input);
  const validStatus = await sendRouteRequest(fixture.user, route, input);
  expect(`${route}: ${validStatus}`).toMatch(/: 20\d$/);

  await fc.assert(
    fc.asyncProperty(
      fc.constant(route),
      createMutationArbitrary(input, paths, fixture.allIds),
      async (...request) => {
        const status = await sendRouteRequest(fixture.user, ...request);

        expect(listErrorLines(backend.logLines.splice(0))).toEqual([]);
        expect(status).toBeLessThan(500);
      },
    ),
    getRunParameters(RUNS_PER_INPUT * paths.length),
  );
}

it('covers every route', () => {
  const coveredRoutes = [...Object.keys(VALID_REQUESTS), ...ROUTES_WITHOUT_INPUT];

  expect(coveredRoutes.sort()).toEqual(listDeclaredRoutes().sort());
});

it('answers a malformed value in any input of any route with a 4xx', async () => {
  const fixture = await createFixture(backend);
  const unexpectedResults: object[] = [];

  for (const [route, createInput] of Object.entries(VALID_REQUESTS)) {
    if (route === AVAILABILITY_ROUTE) continue;
    const input = await createInput(fixture);
    const mutations = listInputPaths(input).flatMap(path =>
      MALFORMED_VALUES.map(value => ({ path, value })),
    );
    await Promise.all(
      mutations.map(async ({ path, value }) => {
        const status = await sendRouteRequest(
          fixture.user,
          route,
          replaceValue(input, path, value),
        );
        if (status >= 500 || (status < 400 && !isTolerated(path, value)))
          unexpectedResults.push({ route, path, value, status });
      }),
    );
  }

  expect(unexpectedResults).toEqual([]);
});

it('survives any change to one input of a GET route', async () => {
  const fixture = await createFixture(backend);

  for (const route of READING_ROUTES) await expectNoServerError(fixture, route);
});

it.each(WRITING_ROUTES)('survives any change to one input of %s', async route => {
  await expectNoServerError(await createFixture(backend), route);
});

it('survives unexpected input on the routes that read none', async () => {
  const { user } = await createFixture(backend);

  for (const route of ROUTES_WITHOUT_INPUT) {
    const body = route.startsWith('GET') ? undefined : MALFORMED_VALUES;
    const status = await sendRouteRequest(user, route, {
      query: { limit: MALFORMED_VALUES },
      body,
    });

    expect(status).toBeLessThan(500);
  }
});

it('survives a damaged image file', async () => {
  const { file, user } = await createFixture(backend);
  const offsets = fc.nat(file.length - 1);

  await fc.assert(
    fc.asyncProperty(offsets, fc.nat(255), fc.boolean(), async (offset, byte, isTruncated) => {
      const image = isTruncated
        ? file.subarray(0, offset)
        : Buffer.from(file).fill(byte, offset, offset + 1);

      expect(await sendRouteRequest(user, 'POST /images', { form: { image } })).toBeLessThan(500);
    }),
    getRunParameters(40),
  );
});
