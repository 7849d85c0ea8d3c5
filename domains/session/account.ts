import { invariant } from 'es-toolkit';
import { createContext, use } from 'react';

import { useServices } from '@/domains/app/services';
import type { Services } from '@/services/services';
import type { AccountStorage } from '@/storage/accountStorage';

/** Who is signed in on this phone. */
export type Account = { userId: string; storage: AccountStorage };

export const AccountContext = createContext<Account | null>(null);

export function useAccount(): Account {
  const account = use(AccountContext);
  invariant(account, 'Nobody is signed in.');
  return account;
}

/** A hook for something that exists once for each sign-in, so the next account never sees it. */
export function perAccount<Value>(create: (account: Account, services: Services) => Value) {
  const values = new WeakMap<Account, Value>();

  return function useValue(): Value {
    const account = useAccount();
    const services = useServices();
    const value = values.get(account) ?? create(account, services);
    values.set(account, value);
    return value;
  };
}
