import { chunk, range } from 'es-toolkit';
import { StyleSheet, TextInput, View } from 'react-native';

import { FieldNote } from '@/components/ui/field-note';
import { useInputListener } from '@/components/ui/inputListener';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { themedStyles } from '@/constants/theme';
import { radius } from '@/constants/tokens';
import { CODE_LENGTH, digitsOf } from '@/core/signIn/code';

type Props = { code: string; length: number; error?: string; onChange: (typed: string) => void };

/** One unseen input lies over the cells, so that typing, pasting and autofill work as usual. */
export function CodeCells({ code, length, error, onChange }: Props) {
  const styles = useStyles();
  const noteInput = useInputListener();

  /** A whole code that is pasted or filled in takes the place of the digits before it. */
  function changeText(text: string) {
    const added = digitsOf(text).slice(code.length);
    noteInput();
    onChange(added.length >= length ? added : text);
  }

  return (
    <Column gap="sm">
      <View>
        <Column gap="sm" aria-hidden>
          {chunk(range(length), CODE_LENGTH).map((indexes) => (
            <Row key={indexes[0]}>
              {indexes.map((index) => (
                <View
                  key={index}
                  style={[
                    styles.cell,
                    index === code.length && styles.next,
                    error !== undefined && styles.invalid,
                  ]}
                >
                  <Text variant="title">{code[index]}</Text>
                </View>
              ))}
            </Row>
          ))}
        </Column>
        <TextInput
          aria-label={length === CODE_LENGTH ? 'Six-digit code' : `${length}-digit code`}
          value={code}
          onChangeText={changeText}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          // `caretHidden` would also take the Paste menu away.
          selectionColor="transparent"
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
      <FieldNote error={error} hint="Nothing yet? Look in your spam folder." />
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  cell: {
    flex: 1,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  next: { borderWidth: 2, borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
  // iOS sends no touches to a view that is fully transparent.
  input: { opacity: 0.02, color: colors.surface },
}));
