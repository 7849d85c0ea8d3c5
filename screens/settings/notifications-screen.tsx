import { Banner } from '@/components/ui/banner';
import { Heading } from '@/components/ui/heading';
import { RowGroup, SwitchRow } from '@/components/ui/rows';
import { Screen } from '@/components/ui/screen';
import type { NotificationToggles } from '@/core/model/user';
import { useServices } from '@/domains/app/services';
import { useAction } from '@/domains/feedback/useAction';
import { usePushToken } from '@/domains/notices/usePushToken';
import { useMember } from '@/domains/session/member';
import { useSavePreferences } from '@/domains/settings/useSavePreferences';

export function NotificationsScreen() {
  const { notifier } = useServices();
  const { notifications } = useMember();
  const save = useSavePreferences();
  const isRefused = usePushToken(true) === null;
  const openSettings = useAction(() => notifier.openSettings());

  const toggle = (name: keyof NotificationToggles) => ({
    value: notifications[name],
    onChange: (isOn: boolean) => save.run({ [`notifications.${name}`]: isOn }),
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
        <SwitchRow
          icon="sparkles"
          label="New matches"
          detail="When a slot gets a match"
          {...toggle('matches')}
        />
        <SwitchRow
          icon="chatbubble"
          tone="sky"
          label="Messages"
          detail="When someone writes in a chat"
          {...toggle('messages')}
        />
        <SwitchRow
          icon="calendar"
          tone="success"
          label="Plans"
          detail="When one is confirmed or cancelled, or a partner arrives"
          {...toggle('plans')}
        />
        <SwitchRow
          icon="alarm"
          tone="coffee"
          label="Reminders"
          detail="Before you meet, and if you have not answered a match"
          {...toggle('reminders')}
        />
        <SwitchRow
          icon="star"
          tone="lunch"
          label="Ratings"
          detail="When a meal is ready to rate"
          {...toggle('ratings')}
        />
      </RowGroup>
      <RowGroup>
        <SwitchRow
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
