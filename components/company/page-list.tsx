import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { themedStyles } from '@/constants/theme';
import { space } from '@/constants/tokens';

function Hairline() {
  return <View style={useStyles().hairline} />;
}

/** A page that is one long list, with a search field in its header. */
export function PageList<Item>(props: FlashListProps<Item>) {
  const insets = useSafeAreaInsets();

  return (
    <FlashList
      ItemSeparatorComponent={Hairline}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ padding: space.gutter, paddingBottom: insets.bottom + space.xl }}
      {...props}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  hairline: { height: StyleSheet.hairlineWidth, backgroundColor: colors.border },
}));
