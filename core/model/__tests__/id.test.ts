import { idSchema, pickedIdSchema } from '@/core/model/id';

describe.each([
  ['an id', idSchema],
  ['an id that a phone picks', pickedIdSchema],
])('%s', (_, schema) => {
  test('can be a UUID', () => {
    expect(schema.safeParse('0b0f6a52-51f4-4a0c-9d5e-3f6c2f7f1a11').success).toBe(true);
  });

  test.each(['', '..', 'a/b', '__name__', 'a\n', 'a'.repeat(129)])('cannot be %j', (id) => {
    expect(schema.safeParse(id).success).toBe(false);
  });
});
