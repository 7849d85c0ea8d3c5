import type { Topic } from './topic';

export const TERMS_TOPICS: Topic[] = [
  {
    subject: 'profile',
    title: 'Who can use Noonish',
    paragraphs: [
      'You must be 18 or older, and sign in with your own work email. Use your real name and team, and keep your sign-in codes to yourself.',
    ],
  },
  {
    subject: 'conduct',
    title: 'How to treat others',
    paragraphs: [
      'Harassment, threats, hate, sexual content, selling and spam are not allowed. Neither is trying to find out where a member is, or collecting their data.',
      'You can block or report anybody from your chat with them. Our moderators read every report, and can suspend an account.',
      'Come to the meals that you agree to, or cancel early. After three cancellations in 30 days you can’t post slots for 7 days.',
    ],
  },
  {
    subject: 'location',
    title: 'Meeting people',
    paragraphs: [
      'Noonish checks a member’s work email and nothing else about them. Meet in a public place.',
      'A slot is no promise of a match. Opening hours and diets come from public data and can be wrong, so ask the place about allergies. Nobody has to follow a game’s result.',
    ],
  },
  {
    subject: 'chats',
    title: 'What you write',
    paragraphs: [
      'Your photo and your messages stay yours. You let Noonish store them and show them to the people that its privacy page names.',
    ],
  },
  {
    subject: 'deletion',
    title: 'Leaving',
    paragraphs: [
      'You can delete your account in Settings at any time. Your company’s admin can remove you, and Noonish can suspend an account that breaks these terms.',
    ],
  },
];
