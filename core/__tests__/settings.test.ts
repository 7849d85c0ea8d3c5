import { requireSettings } from '@/core/settings';

test('names every setting that is missing or blank', () => {
  expect(() => requireSettings({ SMTP_URL: undefined, MAIL_FROM: 'a', HASH_KEY: ' ' })).toThrow(
    'Missing settings: SMTP_URL, HASH_KEY.',
  );
});
