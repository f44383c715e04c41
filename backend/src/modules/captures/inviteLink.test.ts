import { findInviteToken } from './inviteLink';

const PUBLIC_URL = 'https://samesky.test';

describe('findInviteToken', () => {
  it.each([
    'https://samesky.test/invite/abc123',
    'samesky://invite/abc123',
    'HTTPS://SameSky.test/invite/abc123/?source=flyer\n',
  ])('returns the token of %j', text => {
    expect(findInviteToken([text], PUBLIC_URL)).toBe('abc123');
  });

  it.each([
    'https://other.test/invite/abc123',
    'https://samesky.test.other.test/invite/abc123',
    'https://samesky.test@other.test/invite/abc123',
    'https://samesky.test:8443/invite/abc123',
    'https://samesky.test/u/sky_fan',
    'https://samesky.test/invite/',
    'https://samesky.test/invite/abc123/extra',
    'WIFI:S:cafe;T:WPA;P:secret;;',
    'abc123',
  ])('ignores %j', text => {
    expect(findInviteToken([text], PUBLIC_URL)).toBeNull();
  });

  it('finds the invite link among other codes', () => {
    const texts = ['https://other.test/menu', 'samesky://invite/abc123'];

    expect(findInviteToken(texts, PUBLIC_URL)).toBe('abc123');
  });
});
