import { createCaptureFieldsSchema } from './captures';
import { discoverQuerySchema } from './discovery';
import { PAGE_DEFAULT_SIZE } from './limits';
import { messageQuerySchema } from './messages';

describe('a blank parameter', () => {
  it('selects the first page of top-level messages', () => {
    const query = messageQuerySchema.parse({ limit: '', parentId: '' });

    expect(query).toEqual({ limit: PAGE_DEFAULT_SIZE });
  });

  it.each([
    ['Discover', discoverQuerySchema],
    ['a capture', createCaptureFieldsSchema],
  ])('means no location for %s', (_description, schema) => {
    expect(schema.parse({ lat: '', lng: ' ' })).toEqual({});
  });

  it('does not stand for the longitude 0', () => {
    expect(discoverQuerySchema.safeParse({ lat: '38.71', lng: '' }).success).toBe(false);
  });
});
