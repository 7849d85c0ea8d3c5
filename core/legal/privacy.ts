import type { Topic } from './topic';

/** The members' version of docs/privacy.md. A change to what is stored changes both. */
export const PRIVACY_TOPICS: Topic[] = [
  {
    subject: 'email',
    title: 'Your work email',
    paragraphs: [
      'It signs you in, tells us your company, and brings news of your matches. Your matches never see it. Noonish never reads your contacts.',
      'You confirm it with a code every 90 days. To stop misuse, requests for codes are counted for a day under a scrambled form of your network address.',
    ],
  },
  {
    subject: 'profile',
    title: 'Your profile and slots',
    paragraphs: [
      'People you are matched with see your name, team, company, job title, photo and interests. Your team’s name is also suggested to colleagues who join.',
      'Only you see your diet. It changes the order of the places that are suggested to you.',
      'Only you see your slots, days away, saved locations and people to skip. Others get just a rough idea of how many people fit theirs.',
    ],
  },
  {
    subject: 'location',
    title: 'Your location',
    paragraphs: [
      'Noonish uses your location to find people within your radius, and never locates you in the background. A slot holds the location that it was for, and is erased 30 days after its date.',
      'No member is given your position. Meeting points, counts and hints are worked out from positions rounded to about 250 m.',
      'A match still shows that you are inside each other’s radius. Somebody who widens their radius step by step can learn how far away you are, to about 100 m. From several places they can find roughly where you are. Daily limits make this slow, and you see each match.',
      'If you share your location as an office, everyone in your company sees that exact place, but not who shared it. You can remove it again. If you delete your account, it stays.',
    ],
  },
  {
    subject: 'chats',
    title: 'Chats, ratings and reports',
    paragraphs: [
      'Only the people in a match can open its chat. Chats are stored on our server, and are not end-to-end encrypted. The others see whether you have answered or arrived, never what you have read.',
      'No member sees your ratings, notes, reports or blocks. Our moderators read reports, a reported message, rating notes, ratings of two stars or fewer, who did not come to a meal, and requests to become an admin.',
    ],
  },
  {
    subject: 'company',
    title: 'What your company sees',
    paragraphs: [
      'Its admin sees your name, team, photo and email, and whether that email is confirmed. They can remove you and rename your team.',
      'They never see your slots, matches, chats, location or ratings. They see only totals by week and month, each about five people or more.',
      'Emails about a match name its people, time and place, but quote no message. They go to your work inbox. You can switch them off.',
    ],
  },
  {
    subject: 'diagnostics',
    title: 'Diagnostics',
    paragraphs: [
      'The app counts how often its screens are opened, and reports where in its code an error happened. Neither is stored with your name, words or position. Both go after 90 days, and a switch in Settings stops them.',
      'There are no ads or trackers. Noonish runs on Google’s Firebase, and sends email through a mail server.',
    ],
  },
  {
    subject: 'deletion',
    title: 'When you delete your account',
    paragraphs: [
      'Your email, profile, photo, location, slots, blocks and rating notes are erased. Your messages stay under “Former member”, unless you erase them too. Stars and reports stay without your name.',
      'A scrambled form of your address stays for 30 days, so that leaving and coming back escapes no ban. It stays longer if you were removed, suspended, blocked, reported or rated low.',
    ],
  },
];
