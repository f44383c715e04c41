import { castArray } from 'es-toolkit/compat';

import type { TestUser } from '../../factories/users';

const MAX_URL_VALUE_BYTES = 3000;

export interface RouteInput {
  params?: Record<string, unknown>;
  query?: Record<string, unknown>;
  /** The position that is sent, encoded, as the `cursor` parameter. */
  position?: unknown;
  body?: unknown;
  /** The parts of a multipart body. */
  form?: Record<string, unknown>;
}

function toText(value: unknown): string {
  return typeof value === 'string' ? value : String(JSON.stringify(value));
}

/** Unlike `encodeURIComponent`, this accepts a lone surrogate and encodes it as invalid UTF-8. */
function encodeUrlValue(value: unknown): string {
  return Buffer.from(toText(value))
    .toString('hex', 0, MAX_URL_VALUE_BYTES)
    .replace(/../g, '%$&')
    .replaceAll('%ef%bf%bd', '%ed%a0%80');
}

function formatQuery({ query, position }: RouteInput): string {
  const cursor =
    position === undefined
      ? undefined
      : Buffer.from(JSON.stringify(position)).toString('base64url');
  return Object.entries({ ...query, cursor: query?.cursor ?? cursor })
    .filter(([, value]) => value !== undefined)
    .flatMap(([name, value]) => castArray(value).map(item => `${name}=${encodeUrlValue(item)}`))
    .join('&');
}

function createForm(parts: Record<string, unknown>): FormData {
  const form = new FormData();
  for (const [name, value] of Object.entries(parts)) {
    if (name !== 'image') form.append(name, toText(value));
    else form.append(name, new Blob([Buffer.isBuffer(value) ? value : toText(value)]), 'photo.jpg');
  }
  return form;
}

/** `route` is a method and a path pattern, such as `GET /chats/:id`. Resolves to the status. */
export async function sendRouteRequest(
  user: TestUser,
  route: string,
  input: RouteInput,
): Promise<number> {
  const [method, path] = route
    .replace(/:(\w+)/g, (_segment, name: string) => encodeUrlValue(input.params?.[name]))
    .split(' ');
  const response = await fetch(`${user.serverUrl}/api${path}?${formatQuery(input)}`, {
    method,
    headers: {
      Authorization: `Bearer ${user.token}`,
      ...(!input.form && { 'Content-Type': 'application/json' }),
    },
    body: input.form ? createForm(input.form) : JSON.stringify(input.body),
  });
  await response.arrayBuffer();
  return response.status;
}
