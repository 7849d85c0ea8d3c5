import type { Scene } from '@/dev/screenshots/scene';
import { HELSINKI } from '@/dev/testing/fixtures';
import { inDays } from '@/dev/testing/stage';
import { addVenues } from '@/dev/testing/venues';
import { seedVenues } from '@/scripts/map/seedVenues';

const offices = [{ id: 'hq', name: 'Head office', ...HELSINKI }];
const places = [{ id: 'canteen', name: 'Canteen', officeId: 'hq', note: 'by the tray return' }];

export const previewingPlaces: Scene = async ({ stage, signIn, tap, type, see, snap }) => {
  await seedVenues(stage.backend.db);
  const hours = Array<string>(7).fill('17:00-23:00');
  await addVenues(stage.backend.db, [{ name: 'Pizzeria Sera', cuisines: ['pizza'], hours }]);
  await stage.addCompany({ offices, places });
  const maya = await stage.addMember({ displayName: 'Maya Lindqvist' });
  const jonas = await stage.addMember({ displayName: 'Jonas Berg', team: 'Finance' });
  const earlier = { state: 'done', venueName: 'The roof terrace' } as const;
  await stage.addMatch([maya, await stage.addMember()], { date: inDays(-20) }, earlier);
  await stage.addMatch([maya, jonas]);
  await signIn(maya);
  await tap(/^Matches/);
  await tap(/Jonas/);
  await tap('Suggest a place');
  await see(/Distances are/);
  await see(/\sm · /);
  await snap('places-own-first');
  await tap('Canteen');
  await snap('places-preview-canteen');
  await tap('Close');
  await type('Search or type a place', 'piza');
  await see('Closed');
  await snap('places-forgiving');
  await tap('Pizzeria Sera');
  await snap('places-preview-closed');
  await tap('Close');
  await type('Search or type a place', 'maya bar and grill');
  await tap('Maya Bar & Grill');
  await snap('places-preview');
};

export const keepingCompanyPlaces: Scene = async ({ stage, signIn, tap, type, see, snap }) => {
  await stage.addCompany({ verified: true, name: 'Acme', offices, places });
  await signIn(await stage.addMember({ isAdmin: true }));
  await tap('Settings');
  await tap('Company admin');
  await tap('Offices and places');
  await tap('Add a canteen or kitchen');
  await type('Place name', 'Kitchen, 4th floor');
  await snap('places-editor');
  await tap('Save place');
  await see('Add an office');
  await see('Kitchen, 4th floor');
  await snap('places-offices');
};
