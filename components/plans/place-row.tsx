import { ActivityIndicator } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { Pill } from '@/components/ui/pill';
import { InfoRow } from '@/components/ui/rows';
import { Touchable } from '@/components/ui/touchable';
import type { Tone } from '@/constants/palette';
import { useColors } from '@/constants/theme';
import type { VenueCategory } from '@/core/model/venue';
import { CATEGORIES } from '@/core/venues/categories';
import type { PlaceOption } from '@/core/venues/options';
import { describeOption, titleOf } from '@/core/venues/wording';

const ICONS: Record<VenueCategory, IconName> = {
  restaurant: 'restaurant',
  cafe: 'cafe',
  fast_food: 'fast-food',
  food_court: 'storefront',
  pub: 'beer',
  bakery: 'basket',
  canteen: 'restaurant',
};

function lookOf(place: PlaceOption): { icon: IconName; tone: Tone } {
  if (place.source === 'company') return { icon: 'business', tone: 'sky' };
  if (place.source === 'typed' || place.isRecent) return { icon: 'time', tone: 'primary' };
  const tone = place.isClosed ? 'muted' : CATEGORIES[place.category].suits;
  return { icon: ICONS[place.category], tone };
}

type Props = {
  place: PlaceOption;
  onPress: () => void;
  /** Whether a tap shows the place. Otherwise it proposes it. */
  opensPreview?: boolean;
  pending?: boolean;
  disabled?: boolean;
};

export function PlaceRow({ place, onPress, opensPreview, pending, disabled }: Props) {
  const colors = useColors();
  const sign = opensPreview ? (
    <Icon name="chevron-forward" tone="muted" size={18} />
  ) : (
    <Icon name="add-circle-outline" tone="primary" size={24} />
  );

  const closedPill = place.source === 'map' && place.isClosed && (
    <Pill label="Closed" tone="danger" />
  );

  return (
    <Touchable
      accessibilityHint={opensPreview ? 'Shows this place' : 'Suggests this place in the chat'}
      aria-busy={pending}
      disabled={disabled}
      onPress={onPress}
    >
      <InfoRow label={titleOf(place)} detail={describeOption(place)} {...lookOf(place)}>
        {pending ? <ActivityIndicator color={colors.primary} /> : closedPill || sign}
      </InfoRow>
    </Touchable>
  );
}
