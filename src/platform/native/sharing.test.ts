import Share from 'react-native-share';

import { createSharingAdapter } from './sharing';

jest.mock('react-native-share', () => ({ open: jest.fn() }));

const LINK = { url: 'https://samesky.example/u/sky_fan', title: 'sky_fan' };

test('resolves to shared when the user selects a target', async () => {
  jest.mocked(Share.open).mockResolvedValue({ success: true, message: '' });

  expect(await createSharingAdapter().shareLink(LINK)).toBe('shared');
});

test('resolves to cancelled when the user closes the share sheet', async () => {
  jest.mocked(Share.open).mockImplementation(async ({ failOnCancel = true }) => {
    if (failOnCancel) throw new Error('User did not share');
    return { success: false, message: '' };
  });

  expect(await createSharingAdapter().shareLink(LINK)).toBe('cancelled');
});
