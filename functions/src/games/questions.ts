import { kebabCase } from 'es-toolkit';

import type { BalanceQuestion } from '@/core/model/games';
import { searchKey } from '@/core/text/tidy';

/** For colleagues who have just met: nothing on politics, religion, pay, family or romance. */
const CHOICES: [optionA: string, optionB: string, id?: string][] = [
  // At the table
  ['The same great lunch every day', 'Never the same lunch twice'],
  ['Noodles for life', 'Rice for life'],
  ['Give up cheese', 'Give up chocolate'],
  ['Breakfast for dinner', 'Dinner for breakfast'],
  ['Best bite first', 'Best bite last'],
  ['Wait an hour for great food', 'No wait for average food', 'queue-an-hour-for-amazing'],
  ['Share every plate', 'Never share a plate'],
  ['A menu of three dishes', 'A menu of thirty pages'],
  ['Always a bit too spicy', 'Always a bit too mild'],
  ['Do all the cooking', 'Do all the dishes'],
  ['Only starters', 'Only desserts'],
  ['Street food at a night market', 'A ten-course tasting menu', 'a-night-market-crawl'],
  ['Cold coffee forever', 'Soft fries forever', 'lukewarm-coffee-forever'],
  ['Pineapple belongs on pizza', 'Pineapple stays off pizza'],
  ['Study the menu in advance', 'Decide at the last second'],
  ['A personal chef', 'A personal driver'],
  ['Eat everything with a spoon', 'Eat everything with a fork'],
  ['The crispy corner piece', 'The soft middle piece'],

  // At work
  ['All meetings on one day', 'One meeting every day'],
  ['A meeting on Monday at 8', 'A meeting on Friday at 5'],
  ['Camera always on', 'Microphone always on', 'camera-stuck-on'],
  ['An empty inbox', 'Ten thousand unread emails', 'inbox-zero'],
  ['An office dog', 'An office cat'],
  ['A nap room', 'A roof garden'],
  ['An office that is too cold', 'An office that is too warm'],
  ['Reply to all by mistake', 'Share the wrong screen'],
  ['Present with no slides', 'Present slides you’ve never seen'],
  ['Lose copy and paste', 'Lose undo'],
  ['Three tabs open', 'Ninety tabs open'],
  ['Start from a blank page', 'Fix somebody’s draft'],
  ['A two-minute call', 'Twenty messages'],
  ['Done a week early', 'Done with a minute to spare'],
  ['Work in total silence', 'Work in a busy café'],
  ['Team karaoke', 'Team escape room'],
  ['Slow Wi-Fi that never drops', 'Fast Wi-Fi that drops hourly'],
  ['A desk by the window', 'A desk by the snacks'],

  // Out and about
  ['A cabin in the mountains', 'A hut on the beach'],
  ['A trip planned to the minute', 'A ticket and no plan'],
  ['Window seat', 'Aisle seat'],
  ['At the gate two hours early', 'Last one on the plane'],
  ['Endless spring', 'Endless autumn'],
  ['A night train', 'A road trip'],
  ['One whole month off', 'Ten long weekends', 'one-month-off-in-one-go'],
  ['Back to a favourite place', 'Somewhere new every time'],
  ['Get up early for the sunrise', 'Stay up late for the stars', 'up-for-the-sunrise'],
  ['A week in orbit', 'A week on the ocean floor'],
  ['Wet socks all day', 'A stone in your shoe all day'],
  ['Travel without a map', 'Travel without a camera'],

  // After hours
  ['Read the book first', 'See the film first'],
  ['A whole season in one night', 'One episode a week'],
  ['Front row at a small concert', 'Back row at a famous one', 'front-row-at-a-tiny-gig'],
  ['One album forever', 'No song ever twice'],
  ['Every ending spoiled', 'Never see an ending'],
  ['Quiz night', 'Board game night'],
  ['Get up at the first alarm', 'Get up at the seventh', 'one-alarm-and-straight-up'],
  ['A month without a phone', 'A month without hot water'],
  ['Follow the instructions', 'Build it and count spare screws'],
  ['A weekend full of plans', 'A weekend with none at all'],

  // If only
  ['Speak every language', 'Play every instrument'],
  ['Teleport, but only to work', 'Fly, but at walking pace'],
  ['A pause button', 'A rewind button'],
  ['Never forget a name', 'Never forget a password'],
  ['Visit 200 years ago', 'Visit 200 years from now'],
  ['Never need sleep', 'Always sleep perfectly'],
  ['Every light turns green', 'Every queue disappears'],
  ['A battery that never runs out', 'A signal that never drops'],
  ['The best at one thing', 'Pretty good at everything'],
  ['Your own theme music', 'Your own narrator'],
  ['A pocket-sized elephant', 'A hamster you can ride'],
  ['Talk with animals', 'Breathe under water'],
  ['Always whisper', 'Always sing', 'only-ever-whisper'],
  ['An extra hour every day', 'An extra day every month'],
];

// The id comes from the first option, so a question that is reworded names the id that it had.
export const QUESTIONS: BalanceQuestion[] = CHOICES.map(([optionA, optionB, id]) => ({
  id: id ?? kebabCase(searchKey(optionA)),
  optionA,
  optionB,
  active: true,
}));
