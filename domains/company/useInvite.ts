import { invitationText } from '@/core/company/invitation';
import { linkToApp } from '@/core/links';
import { useServices } from '@/domains/app/services';
import { useAction } from '@/domains/feedback/useAction';
import { useMember } from '@/domains/session/member';

/** Opens the share sheet with an invitation. */
export function useInvite(): () => void {
  const { firebase, shareText } = useServices();
  const { email } = useMember();
  return useAction(() => shareText(invitationText(email, linkToApp(firebase.webUrl)))).run;
}
