import type { Company } from '@/core/model/company';
import type { MemberCard } from '@/core/model/match';
import type { User } from '@/core/model/user';

export function memberCard(user: User, company: Company): MemberCard {
  const { displayName, team, title, photoUrl, tags } = user;
  return {
    displayName,
    team,
    title,
    photoUrl,
    tags,
    companyId: company.id,
    companyName: company.name,
  };
}
