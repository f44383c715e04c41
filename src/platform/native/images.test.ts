import { createImageAdapter } from './images';

const mockUris = new Set<string>();
const mockImage = { width: 0, height: 0, saveAsync: jest.fn(), release: jest.fn() };
const mockContext = { resize: jest.fn(), renderAsync: async () => mockImage, release: jest.fn() };

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: () => mockContext },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-file-system', () => {
  class FakeEntry {
    uri: string;

    constructor(parent: FakeEntry | string, name?: string) {
      const parentUri = typeof parent === 'string' ? parent : parent.uri;
      this.uri = name ? `${parentUri}/${name}` : parentUri;
    }

    get exists() {
      return mockUris.has(this.uri);
    }

    create() {
      mockUris.add(this.uri);
    }

    async copy(destination: FakeEntry) {
      destination.create();
    }

    delete() {
      if (!this.exists) throw new Error(`${this.uri} does not exist`);
      for (const uri of mockUris) {
        if (uri.startsWith(this.uri)) mockUris.delete(uri);
      }
    }
  }
  return { Directory: FakeEntry, File: FakeEntry, Paths: { document: 'file:///documents' } };
});

const PHOTO_URI = 'file:///cache/photo.heic';
const SAVED_IMAGE = { uri: 'file:///cache/saved.jpg', width: 800, height: 600 };
const images = createImageAdapter();

beforeEach(() => {
  jest.clearAllMocks();
  mockUris.clear();
  Object.assign(mockImage, { width: 800, height: 600 });
  mockImage.saveAsync.mockResolvedValue(SAVED_IMAGE);
});

test.each([
  [4000, 3000, { width: 1600 }],
  [3000, 4000, { height: 1600 }],
])('limits the long edge of a %i × %i image', async (width, height, expectedSize) => {
  Object.assign(mockImage, { width, height });

  await images.resizeImage(PHOTO_URI, 1600);

  expect(mockContext.resize).toHaveBeenCalledWith(expectedSize);
});

test('does not enlarge a small image', async () => {
  await images.resizeImage(PHOTO_URI, 1600);

  expect(mockContext.resize).not.toHaveBeenCalled();
});

test('re-encodes a small image, which drops its metadata', async () => {
  expect(await images.resizeImage(PHOTO_URI, 1600)).toEqual(SAVED_IMAGE);
});

test('releases the bitmap when saving fails', async () => {
  mockImage.saveAsync.mockRejectedValue(new Error('No space left'));

  await expect(images.resizeImage(PHOTO_URI, 1600)).rejects.toThrow('No space left');

  expect(mockImage.release).toHaveBeenCalledTimes(1);
});

test("appends React Native's file descriptor to a form", async () => {
  const form = new FormData();
  const append = jest.spyOn(form, 'append');

  await images.appendImage(form, 'image', SAVED_IMAGE.uri);

  expect(append).toHaveBeenCalledWith('image', {
    uri: SAVED_IMAGE.uri,
    name: 'image.jpg',
    type: 'image/jpeg',
  });
});

test('stores an image in the document directory', async () => {
  await images.storeImage('key', PHOTO_URI);

  expect(await images.loadStoredImage('key')).toBe('file:///documents/images/key.jpg');
});

test('deletes a stored image', async () => {
  await images.storeImage('key', PHOTO_URI);

  await images.deleteStoredImage('key');

  expect(await images.loadStoredImage('key')).toBeNull();
});

test('clears the stored images', async () => {
  await images.storeImage('key', PHOTO_URI);

  await images.clearStoredImages();

  expect(await images.loadStoredImage('key')).toBeNull();
});

test('ignores the deletion of an unknown key', async () => {
  await expect(images.deleteStoredImage('unknown')).resolves.toBeUndefined();
});

test('ignores clearing when nothing was stored', async () => {
  await expect(images.clearStoredImages()).resolves.toBeUndefined();
});
