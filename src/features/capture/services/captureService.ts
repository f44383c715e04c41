import type {
  Capture,
  Coordinates,
  Page,
  Suggestion,
  UpdateCaptureRequest,
} from '@samesky/contract';
import type { AxiosInstance } from 'axios';

import type { ImageAdapter } from '../../../platform/adapters';
import { postImageForm } from '../../../shared/api/imageUpload';

interface NewCapture {
  photoUri: string;
  position: Coordinates | null;
  signal: AbortSignal;
}

export function createCapture(
  http: AxiosInstance,
  images: ImageAdapter,
  { photoUri, position, signal }: NewCapture,
): Promise<Capture> {
  const fields = position ? { lat: String(position.lat), lng: String(position.lng) } : undefined;
  return postImageForm(http, images, '/captures', photoUri, { fields, signal });
}

export async function fetchCapture(http: AxiosInstance, captureId: string): Promise<Capture> {
  return (await http.get<Capture>(`/captures/${captureId}`)).data;
}

export async function fetchRecentCaptures(
  http: AxiosInstance,
  cursor: string | undefined,
): Promise<Page<Capture>> {
  return (await http.get<Page<Capture>>('/captures', { params: { cursor } })).data;
}

export async function updateCapture(
  http: AxiosInstance,
  captureId: string,
  request: UpdateCaptureRequest,
): Promise<Capture> {
  return (await http.patch<Capture>(`/captures/${captureId}`, request)).data;
}

export async function deleteCapture(http: AxiosInstance, captureId: string): Promise<void> {
  await http.delete(`/captures/${captureId}`);
}

export async function fetchSuggestions(
  http: AxiosInstance,
  captureId: string,
): Promise<Suggestion[]> {
  const response = await http.get<Page<Suggestion>>('/suggestions', { params: { captureId } });
  return response.data.items;
}
