import { expect, type APIRequestContext } from '@playwright/test';

import { test } from './support/fixtures';

async function findScriptPath(request: APIRequestContext): Promise<string> {
  const page = await (await request.get('/')).text();
  const scriptPath = /<script src="([^"]+)"/.exec(page)?.[1];
  if (!scriptPath) throw new Error('GET / returned a page without a script');
  return scriptPath;
}

for (const encoding of ['br', 'gzip']) {
  test(`serves the script from its ${encoding} file`, async ({ request }) => {
    const response = await request.head(await findScriptPath(request), {
      headers: { 'Accept-Encoding': encoding },
    });

    // A response that is compressed on demand has no length.
    expect(response.headers()).toMatchObject({
      'content-encoding': encoding,
      'content-length': expect.any(String),
    });
  });
}

test('lets browsers cache the script for a year', async ({ request }) => {
  const response = await request.head(await findScriptPath(request));

  expect(response.headers()['cache-control']).toBe('public, max-age=31536000, immutable');
});

test('makes browsers revalidate the page', async ({ request }) => {
  const response = await request.get('/profile/devices');

  expect(response.headers()['cache-control']).toBe('no-cache');
});

test('restricts the page to its own origin', async ({ request }) => {
  const response = await request.get('/');

  expect(response.headers()['content-security-policy']).toContain("default-src 'self'");
});

for (const assetPath of ['/_expo/static/js/web/missing.js', '/fonts/Missing.woff2']) {
  test(`responds to ${assetPath} with 404`, async ({ request }) => {
    expect((await request.get(assetPath)).status()).toBe(404);
  });
}

test('serves no source map', async ({ request }) => {
  const response = await request.get(`${await findScriptPath(request)}.map`);

  expect(response.status()).toBe(404);
});

test('loads every font before a screen uses it', async ({ page }) => {
  await page.goto('/profile/blocked');

  const statuses = await page.evaluate(async () =>
    Array.from(await document.fonts.ready, font => font.status),
  );

  expect(new Set(statuses)).toEqual(new Set(['loaded']));
});
