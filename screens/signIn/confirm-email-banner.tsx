import { useNavigation } from '@react-navigation/native';
import { format } from 'date-fns';

import { Banner } from '@/components/ui/banner';
import { hasLapsed } from '@/core/model/user';
import { CONFIRM_NOTICE_MS } from '@/core/signIn/confirmation';
import { useNow } from '@/domains/app/useNow';
import { useMember } from '@/domains/session/member';

export function ConfirmEmailBanner() {
  const navigation = useNavigation();
  const member = useMember();
  const now = useNow();
  const { confirmEmailBy } = member;
  const actions = [{ label: 'Confirm email', onPress: () => navigation.navigate('ConfirmEmail') }];

  if (hasLapsed(member)) {
    const message = 'You get no new matches until you confirm your work email.';
    return <Banner tone="danger" icon="mail-unread" message={message} actions={actions} />;
  }
  if (confirmEmailBy === null || confirmEmailBy - now > CONFIRM_NOTICE_MS) return null;

  const message = `Confirm your work email before ${format(confirmEmailBy, 'EEE d MMM')} to keep getting matches.`;
  return <Banner icon="mail-unread" message={message} actions={actions} />;
}
