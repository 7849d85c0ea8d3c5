import { teamKey } from '@/core/profile/teamKey';

test.each([
  ['Front-end', 'Frontend'],
  ['Front End', 'frontend'],
  ['HR', 'H.R.'],
  ["CEO's Office", 'CEO’s office'],
  ['CEO´s Office', 'CEOs Office'],
  ['Sales & Marketing', 'Sales and Marketing'],
  ['R&D', 'R ＆ D'],
  ['Payments', 'Payments team'],
  ['Payments', 'Team Payments'],
  ['Payments', 'The Payments Team'],
  ['Payments', 'payments-team'],
  ['Dev Team', 'DevTeam'],
  ['Steam', 'Steam team'],
  ['Myynti', 'Myyntitiimi'],
  ['Équipe sécurité', 'Securite'],
  ['Außendienst', 'AUSSENDIENST'],
  ['İnsan', 'insan'],
  ['Πωλήσεις', 'ΠΩΛΗΣΕΙΣ'],
  ['개발', '개발팀'],
  ['개발 팀', '개발팀'.normalize('NFD')],
  ['開発', '開発チーム'],
])('%s and %s are one team', (a, b) => {
  expect(teamKey(a)).toBe(teamKey(b));
});

test.each([
  ['Team A', 'Team B'],
  ['Sales 1', 'Sales 2'],
  ['Floor 1.1', 'Floor 11'],
  ['C', 'C#'],
  ['C', 'C++'],
  ['UI', 'UX'],
  ['Steam', 'S'],
  ['Teamwork', 'Work'],
  ['Theatre', 'Atre'],
  ['Team', '팀'],
  ['???', '---'],
  ['🚀', '🌱'],
  ['Мой', 'Мои'],
  ['バス', 'パス'],
  ['कला', 'काला'],
])('%s and %s stay apart', (a, b) => {
  expect(teamKey(a)).not.toBe(teamKey(b));
});
