import { Banner } from '@/components/ui/banner';
import { Heading } from '@/components/ui/heading';
import { RowGroup } from '@/components/ui/rows';
import { Screen } from '@/components/ui/screen';
import type { NotificationToggles } from '@/core/model/user';
import { useServices } from '@/domains/app/services';
import { useAction } from '@/domains/feedback/useAction';
import { usePushToken } from '@/domains/notices/usePushToken';
import { useMember } from '@/domains/session/member';

import { PreferenceSwitch } from './preference-switch';

export function NotificationsScreen() {
  const { notifier } = useServices();
  const { notifications } = useMember();
  const isRefused = usePushToken(true) === null;
  const openSettings = useAction(() => notifier.openSettings());

  const toggle = (name: keyof NotificationToggles) => ({
    value: notifications[name],
    field: `notifications.${name}` as const,
  });

  return (
    <Screen>
      <Heading eyebrow="Your choice" title="Tell me about" />
      {isRefused && (
        <Banner
          tone="lunch"
          icon="notifications-off"
          message="This phone doesn’t let Noonish notify you. Your matches still show on Home."
          actions={[{ label: 'Open phone settings', onPress: openSettings.run }]}
        />
      )}
      <RowGroup>
        <PreferenceSwitch
          icon="sparkles"
          label="New matches"
          detail="When a slot gets a match"
          {...toggle('matches')}
        />
        <PreferenceSwitch
          icon="chatbubble"
          tone="sky"
          label="Messages"
          detail="When someone writes in a chat"
          {...toggle('messages')}
        />
        <PreferenceSwitch
          icon="calendar"
          tone="success"
          label="Plans"
          detail="When one is confirmed or cancelled, or a partner arrives"
          {...toggle('plans')}
        />
        <PreferenceSwitch
          icon="alarm"
          tone="coffee"
          label="Reminders"
          detail="Before you meet, and if you have not answered a match"
          {...toggle('reminders')}
        />
        <PreferenceSwitch
          icon="star"
          tone="lunch"
          label="Ratings"
          detail="When a meal is ready to rate"
          {...toggle('ratings')}
        />
      </RowGroup>
      <RowGroup>
        <PreferenceSwitch
          icon="mail"
          tone="rose"
          label="Also by email"
          detail="While the app is closed, only email reaches you. Plans come as calendar invitations."
          {...toggle('email')}
        />
      </RowGroup>
    </Screen>
  );
}
