import { execSync } from 'node:child_process';

// What the config plugins make of app.json, as a native build would get it.
const introspected = execSync('npx expo config --type introspect --json', { encoding: 'utf8' });
const { ios, android } = JSON.parse(introspected)._internal.modResults;
const { manifest } = android.manifest;

test('iOS can ask only for the calendar, location while in use and photos', () => {
  const prompts = Object.keys(ios.infoPlist).filter((key) => key.includes('UsageDescription'));

  expect(prompts.sort()).toEqual([
    'NSCalendarsUsageDescription',
    'NSCameraUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
});

test('iOS claims no entitlement, as nothing is pushed through Apple', () => {
  expect(ios.entitlements).toEqual({});
});

test('Android’s manifest adds only location, the internet and vibration', () => {
  const kept = manifest['uses-permission'].filter(({ $ }) => $['tools:node'] !== 'remove');

  expect(kept.map(({ $ }) => $['android:name']).sort()).toEqual([
    'android.permission.ACCESS_COARSE_LOCATION',
    'android.permission.ACCESS_FINE_LOCATION',
    'android.permission.INTERNET',
    'android.permission.VIBRATE',
  ]);
});

test('a phone set to Arabic or Hebrew doesn’t mirror the ladder’s lanes', () => {
  expect(manifest.application[0].$['android:supportsRtl']).toBe('false');
});
