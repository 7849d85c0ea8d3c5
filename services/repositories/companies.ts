import { doc } from 'firebase/firestore';

import type { Company } from '@/core/model/company';
import { upgradeCompany } from '@/core/model/upgrade';
import type { Firebase } from '@/services/firebase/connection';
import { documentFeed } from '@/services/firebase/feeds';

export function companyFeed({ db }: Firebase, companyId: string) {
  return documentFeed<Company>(doc(db, 'companies', companyId), upgradeCompany);
}
