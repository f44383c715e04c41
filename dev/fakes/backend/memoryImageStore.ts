import type { ImageStore } from '../../../backend/src/modules/images/imageStore';

export interface MemoryImageStore extends ImageStore {
  files: Map<string, Buffer>;
}

export function createMemoryImageStore(): MemoryImageStore {
  const files = new Map<string, Buffer>();
  return {
    files,
    async writeFile(fileName, content) {
      files.set(fileName, Buffer.from(content));
    },
    readFile: async fileName => files.get(fileName) ?? null,
    async deleteFile(fileName) {
      files.delete(fileName);
    },
  };
}
