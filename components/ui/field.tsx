import { useState, type ComponentProps } from 'react';
import { TextInput } from 'react-native';

import { themedStyles, useColors } from '@/constants/theme';
import { maxTextScale, radius, space, typography } from '@/constants/tokens';

import { FieldNote } from './field-note';
import { useInputListener } from './inputListener';
import { Column } from './layout';
import { Text } from './text';

export type FieldProps = ComponentProps<typeof TextInput> & {
  label: string;
  hint?: string;
  error?: string;
};

export function Field({ label, hint, error, onChangeText, onFocus, onBlur, ...input }: FieldProps) {
  const styles = useStyles();
  const colors = useColors();
  const noteInput = useInputListener();
  const [isFocused, setFocused] = useState(false);

  return (
    <Column gap="sm">
      <Text variant="eyebrow" tone="muted" aria-hidden>
        {label}
      </Text>
      <TextInput
        aria-label={label}
        maxFontSizeMultiplier={maxTextScale.usual}
        placeholderTextColor={colors.muted}
        cursorColor={colors.primary}
        onChangeText={(text) => {
          noteInput();
          onChangeText?.(text);
        }}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          input.multiline && styles.multiline,
          isFocused && styles.focused,
          error !== undefined && styles.invalid,
        ]}
        {...input}
      />
      <FieldNote error={error} hint={hint} />
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  input: {
    minHeight: 52,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
    color: colors.text,
    fontSize: typography.body.fontSize,
  },
  multiline: { minHeight: 104, textAlignVertical: 'top' },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
}));
