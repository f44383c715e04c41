import { launchImageLibrary } from 'react-native-image-picker';

import { createGalleryAdapter } from './gallery';

jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));

test('resolves to the URI of the selected photo', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValue({ assets: [{ uri: 'file:///photo.jpg' }] });

  expect(await createGalleryAdapter().pickImage()).toBe('file:///photo.jpg');
});

test('resolves to null when the user cancels', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValue({ didCancel: true });

  expect(await createGalleryAdapter().pickImage()).toBeNull();
});

test('rejects with the cause when the picker fails', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValue({ errorCode: 'permission' });

  await expect(createGalleryAdapter().pickImage()).rejects.toThrow('permission');
});
