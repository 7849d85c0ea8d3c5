import { range } from 'es-toolkit';

import { createDiagnosticsLog } from '@/domains/diagnostics/diagnosticsLog';

function aStoredValue() {
  let value;
  return { read: async () => value, write: async (next) => void (value = next) };
}

test('counts a screen once for each visit', async () => {
  const log = createDiagnosticsLog(aStoredValue());

  ['Home', 'Home', 'Report', 'Home'].forEach((route) => log.countVisit(route));

  expect((await log.take()).counts).toEqual({ Home: 2 });
});

test('gives out what it holds only once', async () => {
  const log = createDiagnosticsLog(aStoredValue());
  log.countVisit('Home');
  await log.addError(new Error());

  await log.take();

  expect(await log.take()).toBeNull();
});

test('an error outlives the app', async () => {
  const stored = aStoredValue();
  await createDiagnosticsLog(stored).addError(new RangeError());

  const { errors } = await createDiagnosticsLog(stored).take();

  expect(errors).toMatchObject([{ name: 'RangeError' }]);
});

test('keeps ten errors of a flood', async () => {
  const log = createDiagnosticsLog(aStoredValue());

  await Promise.all(range(50).map(() => log.addError(new Error())));

  expect((await log.take()).errors).toHaveLength(10);
});
