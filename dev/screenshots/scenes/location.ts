import { DAY } from '@/core/time/durations';
import type { Scene } from '@/dev/screenshots/scene';
import { metresNorth } from '@/dev/testing/fixtures';

const GLIDE_MS = 500;
const NEWCOMER = { lat: null, lng: null, timeZone: null, locatedAt: null };
const OFFICES = [
  { id: 'hq', name: 'Headquarters', lat: 60.1688, lng: 24.9455 },
  { id: 'lab', name: 'Kaisaniemi Research and Design Workshops', lat: 60.1722, lng: 24.948 },
];

export const settingUpLocation: Scene = async ({ page, stage, signIn, tap, type, see, snap }) => {
  await signIn(await stage.addMember(NEWCOMER));
  await see('Where do you work?');
  await snap('location-setup');
  await tap('Use my location');
  await see('Is this where you work?');
  await snap('location-first-fix');
  await tap('Pick another location');
  await snap('location-picker');
  await page.mouse.move(100, 560);
  await page.mouse.down();
  await page.mouse.move(220, 400, { steps: 12 });
  await page.mouse.up();
  await snap('location-picker-dragged');
  await type('Search or paste', 'aleksanterin');
  await snap('location-search');
  await type('Search or paste', 'Qzx 152');
  await snap('location-search-empty');
  await type('Search or paste', 'https://maps.app.goo.gl/a1B2c3');
  await snap('location-short-link');
  await type('Search or paste', '37,5000° N, 127,0365° E');
  await tap('Coordinates');
  await snap('location-unmapped');
};

export const pickingWithLocationBlocked: Scene = async ({
  page,
  stage,
  signIn,
  tap,
  see,
  snap,
}) => {
  await page.goto(new URL('?location=blocked', page.url()).href);
  await stage.addCompany({ offices: OFFICES });
  await signIn(await stage.addMember(NEWCOMER));
  await see('Headquarters');
  await snap('location-setup-offices');
  await tap('Use my location');
  await see('Open settings');
  await snap('location-picker-blocked');
};

export const movingWithThePhone: Scene = async ({ stage, signIn, tap, see, snap }) => {
  await stage.addCompany({ offices: OFFICES });
  const yesterday = { ...metresNorth(4200), locatedAt: Date.now() - DAY };
  await signIn(await stage.addMember({ ...yesterday, locationSource: 'gps' }));
  await see('Pin earlier location');
  await snap('location-moved');
  await tap('Settings');
  await tap('Your location');
  await see('Follow my phone');
  await snap('location-location');
  await tap('Pin Headquarters');
  await see('Confirmed just now');
  await snap('location-location-pinned');
};

export const confirmingAnOldLocation: Scene = async ({ stage, signIn, see, snap }) => {
  await signIn(await stage.addMember({ locatedAt: Date.now() - 9 * DAY }));
  await see('Yes, still here');
  await snap('location-stale');
};

export const pickingATown: Scene = async ({ stage, signIn, tap, type, see, snap, page }) => {
  async function zoomOut(times: number) {
    for (let step = 0; step < times; step++) {
      await tap('Zoom out');
      await page.waitForTimeout(GLIDE_MS);
    }
  }

  await signIn(await stage.addMember(NEWCOMER));
  await tap('Pick a location on the map');
  await see('No place chosen yet');
  await snap('location-world-opening');
  await type('Search or paste', 'Shibu');
  await see('Shibuya');
  await snap('location-world-search');
  await tap('Shibuya');
  await snap('location-world-town');
  await zoomOut(3);
  await snap('location-world-region');
  await zoomOut(7);
  await snap('location-world-widest');
  await tap('Pin this location');
  await see('I’m at work now');
  await snap('location-rough');
};

export const sharingAnOffice: Scene = async ({ stage, signIn, tap, type, see, scrollTo, snap }) => {
  await signIn(await stage.addMember());
  await tap('Settings');
  await tap('Diet');
  await snap('diet');
  await tap('Close');
  await tap('Your location');
  await scrollTo('Nobody sees your location');
  await snap('location-offer');
  await tap('Share this location as an office');
  await type('Office name', 'Kaivokatu');
  await snap('location-offer-dialog');
  await tap('Share as an office');
  await see('Shared without your name');
  await scrollTo('Nobody sees your location');
  await snap('location-offered');
};
