import { isPlainObject } from 'es-toolkit';
import fc from 'fast-check';

import { listDeclaredRoutes } from '../../../bench/routes/listDeclaredRoutes';
import { listErrorLines } from '../listErrorLines';
import { setUpTestBackend } from '../testBackend';
import { createFixture } from './fixture';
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

it.each(Object.entries(VALID_REQUESTS))(
  '%s survives any change to one input',
  async (route, createInput) => {
    const fixture = await createFixture(backend);
    const input = await createInput(fixture);
    const mutations = createMutationArbitrary(input, listInputPaths(input), fixture.allIds);
    expect(await sendRouteRequest(fixture.user, route, input)).toBeLessThan(300);

    await fc.assert(
      fc.asyncProperty(mutations, async mutatedInput => {
        const status = await sendRouteRequest(fixture.user, route, mutatedInput);

        expect(listErrorLines(backend.logLines.splice(0))).toEqual([]);
        expect(status).toBeLessThan(500);
      }),
      getRunParameters(10 * listInputPaths(input).length),
    );
  },
);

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
