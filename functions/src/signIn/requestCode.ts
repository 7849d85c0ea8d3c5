import { Refusal } from '@/core/refusal';
import { CODE_LENGTH, CODE_LIFETIME_MS, LONG_CODE_LENGTH } from '@/core/signIn/code';
import { MINUTE } from '@/core/time/durations';
import type { Backend } from '@/functions/src/platform/backend';
import { publicCall } from '@/functions/src/platform/calls';
import { usersIn } from '@/functions/src/platform/collections';
import { composeMail } from '@/functions/src/platform/layout';
import { isMailFailure, type Mail } from '@/functions/src/platform/mailer';
import { sendMail } from '@/functions/src/platform/sendMail';

import { budgetsOf, charge, readSpentScopes, type Budget } from './budgets';
import { issueCode, withdrawCode } from './codes';
import { requireWorkAddress } from './workAddress';

function codeMail(to: string, code: string): Mail {
  const mail = composeMail(to, `${code} is your Noonish code`, {
    heading: 'Your Noonish code',
    paragraphs: [`Type it into Noonish. It works once, for ${CODE_LIFETIME_MS / MINUTE} minutes.`],
    code,
    footer: ['If you didn’t ask for it, ignore this email.'],
  });
  return { ...mail, isUrgent: true };
}

/**
 * A stranger can use up a company's budget, so that stops only newcomers. The refusal tells that
 * an address has no account, and therefore counts against the caller like a code.
 */
async function requireBudget({ db }: Backend, address: string, budgets: Budget[]): Promise<void> {
  const spent = await readSpentScopes(db, db, budgets);
  if (spent.length === 0) return;
  if (spent.includes('caller')) {
    throw new Refusal(
      'resource-exhausted',
      'Your network has asked for too many codes. Use another network, or try again in an hour.',
    );
  }
  const members = await usersIn(db).where('email', '==', address).limit(1).get();
  if (!members.empty) return;

  const ofCaller = budgets.filter(({ scope }) => scope === 'caller');
  const batch = db.batch();
  charge(batch, db, ofCaller, 1);
  await batch.commit();
  throw new Refusal(
    'resource-exhausted',
    'New accounts are paused, because too many codes were not used. Try again tomorrow.',
  );
}

async function mailCode(backend: Backend, address: string, code: string, budgets: Budget[]) {
  try {
    await sendMail(backend, codeMail(address, code));
  } catch (error) {
    // The mail server has the whole mail, so the code must work when it arrives.
    if (isMailFailure(error, 'unconfirmed')) return;
    const isMadeUp = isMailFailure(error, 'noMailbox');
    await withdrawCode(backend, { address, code }, isMadeUp ? [] : budgets);
    if (!isMadeUp) throw error;
    throw new Refusal('not-found', 'That mailbox does not exist. Check the address.');
  }
}

export const requestCode = publicCall('requestCode', async (backend, { email }, network) => {
  const { db } = backend;
  const address = await requireWorkAddress(db, email);
  const { unusedCodes, wrongGuesses } = await budgetsOf(backend, address, network);
  const [spentGuesses] = await Promise.all([
    readSpentScopes(db, db, wrongGuesses),
    requireBudget(backend, address, unusedCodes),
  ]);

  const codeLength = spentGuesses.length > 0 ? LONG_CODE_LENGTH : CODE_LENGTH;
  const code = await issueCode(backend, address, codeLength, unusedCodes);
  await mailCode(backend, address, code, unusedCodes);
  return { codeLength };
});
