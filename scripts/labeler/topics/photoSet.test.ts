import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { listPhotos, resolveSubsetDirectory, splitBySource, type Photo } from './photoSet';

let directory: string;

beforeEach(async () => {
  directory = await mkdtemp(path.join(tmpdir(), 'photo-set-'));
});

afterEach(() => rm(directory, { recursive: true }));

async function createFiles(relativePaths: string[]): Promise<void> {
  for (const relativePath of relativePaths) {
    const filePath = path.join(directory, relativePath);
    await mkdir(path.dirname(filePath), { recursive: true });
    await writeFile(filePath, '');
  }
}

function createPhotos(source: string, count: number): Photo[] {
  return Array.from({ length: count }, (_, index) => ({
    filePath: `${source}__${index}.jpg`,
    label: 'dog',
    source,
  }));
}

describe('listPhotos', () => {
  it('reads the label from the directory name and the source from the file name', async () => {
    await createFiles(['food/ice-cream/menus__1.jpg']);

    expect(await listPhotos(directory, [])).toMatchObject([
      { label: 'ice cream', source: 'menus' },
    ]);
  });

  it('omits excluded sources', async () => {
    await createFiles(['food/pizza/menus__1.jpg', 'food/pizza/blogs__1.jpg']);

    expect(await listPhotos(directory, ['menus'])).toMatchObject([{ source: 'blogs' }]);
  });

  it('rejects a topic that is not in the catalog', async () => {
    await createFiles(['food/haggis/menus__1.jpg']);

    await expect(listPhotos(directory, [])).rejects.toThrow('"haggis"');
  });

  it('rejects a directory without photos', async () => {
    await createFiles(['food/pizza/notes.txt']);

    await expect(listPhotos(directory, [])).rejects.toThrow('No photos');
  });
});

describe('resolveSubsetDirectory', () => {
  it.each(['.', 'train', 'validation'])('finds the training photos from "%s"', async argument => {
    await createFiles(['train/food/pizza/1.jpg', 'validation/food/pizza/2.jpg']);

    const subsetDirectory = resolveSubsetDirectory(path.join(directory, argument), 'train');

    expect(subsetDirectory).toBe(path.join(directory, 'train'));
  });
});

describe('splitBySource', () => {
  it('holds out the second-largest source of a topic', () => {
    const smallest = createPhotos('shelters', 20);
    const secondLargest = createPhotos('shows', 25);
    const largest = createPhotos('parks', 30);

    expect(splitBySource([...smallest, ...largest, ...secondLargest])).toEqual({
      trainingPhotos: [...smallest, ...largest],
      heldOutPhotos: secondLargest,
    });
  });

  it('keeps a second source of fewer than 20 photos in training', () => {
    const photos = [...createPhotos('parks', 30), ...createPhotos('shows', 19)];

    expect(splitBySource(photos).heldOutPhotos).toEqual([]);
  });
});
