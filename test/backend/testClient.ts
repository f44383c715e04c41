import supertest from 'supertest';

/** Paths are relative to `/api`. */
export function createTestClient(serverUrl: string, token?: string) {
  const agent = supertest.agent(`${serverUrl}/api`);
  if (token) agent.set('Authorization', `Bearer ${token}`);
  return {
    get: (path: string, query: object = {}) => agent.get(path).query(query),
    post: (path: string, body?: object) => agent.post(path).send(body),
    put: (path: string, body?: object) => agent.put(path).send(body),
    patch: (path: string, body?: object) => agent.patch(path).send(body),
    delete: (path: string) => agent.delete(path),
    postImage: (path: string, file: Buffer, fields: Record<string, string | number> = {}) =>
      agent.post(path).field(fields).attach('image', file, 'photo.jpg'),
  };
}
