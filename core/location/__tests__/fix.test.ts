import { checkAccuracy } from '@/core/location/fix';
import { HELSINKI } from '@/dev/testing/fixtures';

test('takes a fix that is good to 150 m', () => {
  expect(checkAccuracy({ position: HELSINKI, accuracyM: 150 })).toEqual({ position: HELSINKI });
});

test('keeps a worse fix only as somewhere to open the map', () => {
  expect(checkAccuracy({ position: HELSINKI, accuracyM: 151 })).toEqual({
    problem: 'poorFix',
    near: HELSINKI,
  });
});

test('distrusts a fix of unknown accuracy', () => {
  expect(checkAccuracy({ position: HELSINKI, accuracyM: null })).toMatchObject({
    problem: 'poorFix',
  });
});

test('has nowhere to offer without a fix', () => {
  expect(checkAccuracy(null)).toEqual({ problem: 'noFix' });
});
