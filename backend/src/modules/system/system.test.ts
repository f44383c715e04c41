import supertest from 'supertest';

import { setUpTestBackend } from '../../../../test/backend/testBackend';

const FINGERPRINT = Array(32).fill('AB').join(':');

describe('without app link settings', () => {
  const backend = setUpTestBackend();

  it('reports health while the database answers', async () => {
    const response = await backend.anonymous.get('/health');

    expect(response.status).toBe(200);
  });

  it.each(['apple-app-site-association', 'assetlinks.json'])(
    'does not serve %s',
    async fileName => {
      const response = await supertest(backend.url).get(`/.well-known/${fileName}`);

      expect(response.status).toBe(404);
    },
  );
});

describe('with app link settings', () => {
  const backend = setUpTestBackend('memory', {
    appleTeamId: 'ABCDE12345',
    androidCertificateFingerprints: [FINGERPRINT],
  });

  it('associates the iOS app', async () => {
    const response = await supertest(backend.url).get('/.well-known/apple-app-site-association');

    expect(response.body.applinks.details[0].appIDs).toEqual(['ABCDE12345.com.samesky.app']);
  });

  it('associates the Android app', async () => {
    const response = await supertest(backend.url).get('/.well-known/assetlinks.json');

    expect(response.body[0].target).toMatchObject({
      package_name: 'com.samesky.app',
      sha256_cert_fingerprints: [FINGERPRINT],
    });
  });
});
