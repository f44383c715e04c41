import { loadConfig } from './config';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://samesky@127.0.0.1/samesky',
  PUBLIC_URL: 'https://samesky.test/',
  SMTP_URL: 'smtp://127.0.0.1:2525',
  MAIL_FROM: 'Samesky <hello@samesky.test>',
  IMAGE_DIRECTORY: 'images',
};

it.each(Object.keys(REQUIRED_VARIABLES))('names %s when it is missing', name => {
  expect(() => loadConfig({ ...REQUIRED_VARIABLES, [name]: '' })).toThrow(`${name}: Required`);
});

it.each([
  ['PORT', 'eighty'],
  ['PUBLIC_URL', 'https://samesky.test/app'],
  ['PUBLIC_URL', 'samesky.test'],
  ['REDIS_URL', 'http://127.0.0.1'],
  ['TRUST_PROXY', 'everything'],
  ['SELFIE_CHAT_ENABLED', 'maybe'],
  ['RATE_LIMIT_MULTIPLIER', '0'],
])('names %s when it is %j', (name, value) => {
  expect(() => loadConfig({ ...REQUIRED_VARIABLES, [name]: value })).toThrow(name);
});

it('defaults the support address to the address in MAIL_FROM', () => {
  expect(loadConfig(REQUIRED_VARIABLES).supportEmail).toBe('hello@samesky.test');
});

it('removes the trailing slash of PUBLIC_URL', () => {
  expect(loadConfig(REQUIRED_VARIABLES).publicUrl).toBe('https://samesky.test');
});

it('trusts no proxy by default', () => {
  expect(loadConfig(REQUIRED_VARIABLES).trustProxy).toBe(0);
});

it('serves metrics on loopback by default', () => {
  expect(loadConfig(REQUIRED_VARIABLES).metricsHost).toBe('127.0.0.1');
});
