import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { space } from '@/constants/tokens';
import type { Position } from '@/core/geo/position';
import type { Office } from '@/core/model/company';

type Props = { offices: Office[]; onChoose: (position: Position) => void };

/** Floats along the top of a map. */
export function OfficeChips({ offices, onChoose }: Props) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      {offices.map(({ id, name, lat, lng }) => (
        <Chip key={id} icon="business" label={name} onPress={() => onChoose({ lat, lng })} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { position: 'absolute', top: space.md, maxWidth: '100%' },
  chips: { gap: space.sm, paddingHorizontal: space.gutter },
});
