import { ActivityIndicator } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { InfoRow } from '@/components/ui/rows';
import { Touchable } from '@/components/ui/touchable';
import type { Tone } from '@/constants/palette';
import { useColors } from '@/constants/theme';
import { describeDistance } from '@/core/geo/wording';
import type { NearbyVenue, VenueCategory } from '@/core/model/venue';
import { describeCategory } from '@/core/venues/wording';

const LOOKS: Record<VenueCategory, { icon: IconName; tone: Tone }> = {
  restaurant: { icon: 'restaurant', tone: 'lunch' },
  cafe: { icon: 'cafe', tone: 'coffee' },
  fast_food: { icon: 'fast-food', tone: 'lunch' },
  food_court: { icon: 'storefront', tone: 'lunch' },
  pub: { icon: 'beer', tone: 'lunch' },
  bakery: { icon: 'basket', tone: 'coffee' },
  canteen: { icon: 'restaurant', tone: 'lunch' },
};

type Props = { venue: NearbyVenue; onPress: () => void; pending: boolean; disabled: boolean };

export function VenueRow({ venue, onPress, pending, disabled }: Props) {
  const colors = useColors();
  const { name, englishName, category, distanceM } = venue;

  return (
    <Touchable
      accessibilityHint="Suggests this place in the chat"
      aria-busy={pending}
      disabled={disabled}
      onPress={onPress}
    >
      <InfoRow
        label={englishName ? `${name} (${englishName})` : name}
        detail={`${describeDistance(distanceM)} · ${describeCategory(venue)}`}
        {...LOOKS[category]}
      >
        {pending ? (
          <ActivityIndicator color={colors.primary} />
        ) : (
          <Icon name="add-circle-outline" tone="primary" size={24} />
        )}
      </InfoRow>
    </Touchable>
  );
}
