import type { CallName } from '@/core/calls';
import { hasAdminRights } from '@/core/model/company';
import { Refusal } from '@/core/refusal';
import { memberCall, type Handler } from '@/functions/src/platform/calls';
import { companiesIn } from '@/functions/src/platform/collections';
import { required } from '@/functions/src/platform/documents';

/** A call for an admin of a verified company. */
export function adminCall<Name extends CallName>(
  ...[name, run]: Parameters<typeof memberCall<Name>>
): Handler<Name> {
  return memberCall(name, async (backend, member, input) => {
    const company = required(await companiesIn(backend.db).doc(member.companyId).get());
    if (!hasAdminRights(member, company)) {
      throw new Refusal('permission-denied', 'Only your company’s admin can do that.');
    }
    return run(backend, member, input);
  });
}
