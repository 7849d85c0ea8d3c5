import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { themedStyles } from '@/constants/theme';
import { maxTextScale, radius, space } from '@/constants/tokens';

import { Button, type Action } from './button';
import { Column } from './layout';
import { Overlay } from './overlay';
import { Text } from './text';

type Props = {
  title: string;
  message: string;
  confirm: Action;
  destructive?: boolean;
  /** Says what stays as it is, such as "Keep the match". */
  closeLabel: string;
  onClose: () => void;
  children?: ReactNode;
};

/** Asks one question, for as long as it is rendered. */
export function Dialog({
  title,
  message,
  confirm,
  destructive,
  closeLabel,
  onClose,
  children,
}: Props) {
  const styles = useStyles();
  return (
    <Overlay onClose={onClose} align="center">
      <ScrollView
        style={styles.dialog}
        contentContainerStyle={styles.content}
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
      >
        <Column gap="sm">
          <Text variant="title" role="heading" maxFontSizeMultiplier={maxTextScale.tight}>
            {title}
          </Text>
          <Text variant="callout" tone="muted">
            {message}
          </Text>
        </Column>
        {children}
        <Column gap="sm">
          <Button {...confirm} variant={destructive ? 'danger' : 'filled'} />
          <Button label={closeLabel} variant="outline" onPress={onClose} />
        </Column>
      </ScrollView>
    </Overlay>
  );
}

const useStyles = themedStyles((colors) => ({
  dialog: {
    flexGrow: 0,
    marginHorizontal: space.xl,
    marginBottom: space.huge,
    borderRadius: radius.dialog,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  content: { gap: space.gutter, padding: space.gutter },
}));
