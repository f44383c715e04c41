import type { UploadedImage } from '@samesky/contract';
import type { AxiosInstance } from 'axios';

import type { ImageAdapter } from '../../platform/adapters';

interface UploadOptions {
  fields?: Record<string, string>;
  signal?: AbortSignal;
  /** `fraction` is from 0 to 1. */
  onProgress?(fraction: number): void;
}

/** Posts the file at `imageUri` as the multipart field `image`. */
export async function postImageForm<Response>(
  http: AxiosInstance,
  images: ImageAdapter,
  path: string,
  imageUri: string,
  { fields = {}, signal, onProgress }: UploadOptions = {},
): Promise<Response> {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  await images.appendImage(form, 'image', imageUri);
  const response = await http.postForm<Response>(path, form, {
    signal,
    onUploadProgress: onProgress && (event => onProgress(event.progress ?? 0)),
  });
  return response.data;
}

export function uploadImage(
  http: AxiosInstance,
  images: ImageAdapter,
  imageUri: string,
  options?: UploadOptions,
): Promise<UploadedImage> {
  return postImageForm(http, images, '/images', imageUri, options);
}
