import { StyleSheet } from 'react-native';

import { Welcome } from '@/components/signIn/welcome';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { FormField } from '@/components/ui/form-field';
import { Column, Row } from '@/components/ui/layout';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useEmailForm } from '@/domains/signIn/useEmailForm';
import type { ScreenProps } from '@/navigation/routes';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const form = useEmailForm((step) => navigation.navigate('Code', step));

  return (
    <Screen edges={['top', 'bottom']}>
      <Welcome />
      <Card hero>
        <FormField
          control={form.control}
          name="email"
          label="Work email"
          placeholder="name@company.com"
          hint="Its domain tells us where you work."
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="send"
          onSubmitEditing={form.submit}
        />
        <Column gap="xs">
          <Button label="Email me a code" pending={form.isPending} onPress={form.submit} />
          <Button label="I already have a code" variant="plain" compact onPress={form.skipToCode} />
        </Column>
      </Card>
      <Column gap="xs">
        <Text variant="small" tone="muted" centered>
          By signing in you accept the terms of use.
        </Text>
        <Row wrap gap="xs" style={styles.links}>
          <Button
            label="Terms of use"
            variant="plain"
            compact
            onPress={() => navigation.navigate('Terms')}
          />
          <Button
            label="What Noonish collects"
            variant="plain"
            compact
            onPress={() => navigation.navigate('Privacy')}
          />
        </Row>
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({ links: { justifyContent: 'center' } });
