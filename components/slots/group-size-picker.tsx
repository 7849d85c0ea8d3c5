import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { fillOf } from '@/constants/palette';
import { useColors } from '@/constants/theme';
import { GROUP_SIZES, type SlotSettings } from '@/core/model/slot';

import { TableDrawing } from './table-drawing';
import { Tile } from './tile';

type Props = { settings: SlotSettings; onChange: (change: Partial<SlotSettings>) => void };

export function GroupSizePicker({ settings, onChange }: Props) {
  const colors = useColors();
  const { foreground } = fillOf(settings.kind);

  return (
    <Row wrap gap="xs" role="radiogroup" aria-label="Group size">
      {GROUP_SIZES.map((groupSize) => {
        const isChosen = groupSize === settings.groupSize;
        return (
          <Tile
            key={groupSize}
            role="radio"
            aria-label={`${groupSize} people`}
            kind={settings.kind}
            isChosen={isChosen}
            onPress={() => onChange({ groupSize })}
          >
            <Row>
              <TableDrawing
                seats={groupSize}
                color={isChosen ? colors[foreground] : colors.muted}
              />
              <Text variant="title" tone={isChosen ? foreground : 'text'}>
                {groupSize}
              </Text>
            </Row>
          </Tile>
        );
      })}
    </Row>
  );
}
