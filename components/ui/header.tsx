import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { themedStyles } from '@/constants/theme';
import { maxTextScale, space, TOUCH_TARGET } from '@/constants/tokens';

import { IconButton } from './icon-button';
import { Row } from './layout';
import { Mark } from './mark';
import { Text } from './text';

export const HEADER_HEIGHT = 52;

function Bar({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View role="banner" style={[styles.bar, { paddingTop: insets.top }]}>
      <Row style={styles.content}>{children}</Row>
    </View>
  );
}

export function BrandHeader() {
  const styles = useStyles();
  return (
    <Bar>
      <Row style={styles.brand}>
        <Mark size={30} />
        <Text variant="title" maxFontSizeMultiplier={maxTextScale.tight}>
          Noonish
        </Text>
      </Row>
    </Bar>
  );
}

type Props = { title?: string; onBack: () => void; action?: ReactNode };

export function BackHeader({ title, onBack, action }: Props) {
  const styles = useStyles();
  return (
    <Bar>
      <IconButton icon="chevron-back" label="Back" onPress={onBack} />
      <Text
        variant="label"
        role="heading"
        centered
        numberOfLines={1}
        maxFontSizeMultiplier={maxTextScale.tight}
        style={styles.title}
      >
        {title}
      </Text>
      <View style={styles.action}>{action}</View>
    </Bar>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { borderBottomWidth: 1, borderBottomColor: colors.border, backgroundColor: colors.page },
  content: { minHeight: HEADER_HEIGHT, paddingHorizontal: space.sm },
  brand: { paddingLeft: space.md },
  title: { flex: 1 },
  action: { minWidth: TOUCH_TARGET },
}));
