import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

export interface ImageStore {
  writeFile(fileName: string, content: Uint8Array): Promise<void>;
  /** Returns null if the file does not exist. */
  readFile(fileName: string): Promise<Buffer | null>;
  /** Succeeds if the file does not exist. */
  deleteFile(fileName: string): Promise<void>;
}

/** Spreads files over subdirectories named after the first two characters of the file name. */
export async function createDiskImageStore(imageDirectory: string): Promise<ImageStore> {
  await mkdir(imageDirectory, { recursive: true });
  const getFilePath = (fileName: string): string =>
    path.join(imageDirectory, fileName.slice(0, 2), fileName);

  return {
    async writeFile(fileName, content) {
      await mkdir(path.dirname(getFilePath(fileName)), { recursive: true });
      await writeFile(getFilePath(fileName), content, { flush: true });
    },

    async readFile(fileName) {
      try {
        return await readFile(getFilePath(fileName));
      } catch (error) {
        if ((error as NodeJS.ErrnoException).code === 'ENOENT') return null;
        throw error;
      }
    },

    deleteFile: fileName => rm(getFilePath(fileName), { force: true }),
  };
}
