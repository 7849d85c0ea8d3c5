import { attemptEach } from '@/functions/src/platform/attemptEach';

test('a failure is thrown only after the other items are done', async () => {
  const done = [];
  const work = async (item) => {
    if (item === 'bad') throw new Error('Bad item.');
    done.push(item);
  };

  await expect(attemptEach(['bad', 'a', 'b'], work, { atOnce: 1 })).rejects.toThrow('1 of 3');
  expect(done).toEqual(['a', 'b']);
});
