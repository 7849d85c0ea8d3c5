import { TextInput } from 'react-native';

import { FieldNote } from '@/components/ui/field-note';
import { IconButton } from '@/components/ui/icon-button';
import { Column, Row } from '@/components/ui/layout';
import { themedStyles, useColors } from '@/constants/theme';
import { maxTextScale, radius, space, TOUCH_TARGET, typography } from '@/constants/tokens';
import { readDraft } from '@/core/chat/draft';
import { MAX_MESSAGE_LENGTH } from '@/core/model/message';

type Props = { text: string; onChange: (text: string) => void; onSend: () => void };

/** Well past a message's limit, so that a long paste gets an error and isn't cut unnoticed. */
const MAX_DRAFT_LENGTH = 3 * MAX_MESSAGE_LENGTH;

export function Composer({ text, onChange, onSend }: Props) {
  const styles = useStyles();
  const colors = useColors();
  const { body, error } = readDraft(text);

  return (
    <Column gap="xs">
      <FieldNote error={error} />
      <Row style={styles.line}>
        <TextInput
          aria-label="Message"
          placeholder="Message"
          multiline
          value={text}
          onChangeText={onChange}
          maxLength={MAX_DRAFT_LENGTH}
          maxFontSizeMultiplier={maxTextScale.usual}
          placeholderTextColor={colors.muted}
          cursorColor={colors.primary}
          style={styles.input}
        />
        <IconButton
          icon="arrow-up"
          label="Send"
          variant="filled"
          disabled={!body}
          onPress={onSend}
        />
      </Row>
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  line: { alignItems: 'flex-end' },
  input: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    maxHeight: 3 * TOUCH_TARGET,
    paddingHorizontal: space.lg,
    paddingTop: 11,
    paddingBottom: 11,
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
    color: colors.text,
    fontSize: typography.body.fontSize,
  },
}));
