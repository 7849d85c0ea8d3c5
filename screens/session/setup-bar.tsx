import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { Row } from '@/components/ui/layout';
import { LinkRow, RowGroup } from '@/components/ui/rows';
import { Sheet } from '@/components/ui/sheet';
import { StepDots } from '@/components/ui/step-dots';
import { space } from '@/constants/tokens';
import { useMember } from '@/domains/session/member';
import { useSignOut } from '@/domains/session/useSignOut';

const STEPS = 2;

function AccountSheet({ onClose }: { onClose: () => void }) {
  const navigation = useNavigation();
  const { email } = useMember();
  const signOut = useSignOut();

  function open(screen: 'Privacy' | 'DeleteAccount') {
    onClose();
    navigation.navigate(screen);
  }

  return (
    <Sheet title="Your account" onClose={onClose}>
      <RowGroup>
        <LinkRow icon="log-out" label="Sign out" detail={email} onPress={signOut.run} />
        <LinkRow
          icon="shield-checkmark"
          tone="success"
          label="What Noonish collects"
          onPress={() => open('Privacy')}
        />
        <LinkRow
          icon="trash"
          tone="danger"
          label="Delete account"
          onPress={() => open('DeleteAccount')}
        />
      </RowGroup>
    </Sheet>
  );
}

/** How far set-up has come, and the ways out of it, as Settings can't be reached yet. */
export function SetupBar({ step }: { step: number }) {
  const [isOpen, setOpen] = useState(false);

  function openSheet() {
    Keyboard.dismiss();
    setOpen(true);
  }

  return (
    <Row style={styles.bar}>
      <StepDots step={step} of={STEPS} />
      <IconButton icon="ellipsis-horizontal" label="Account options" onPress={openSheet} />
      {isOpen && <AccountSheet onClose={() => setOpen(false)} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  // The button's touch target reaches into the margins, so that its icon lines up with the page.
  bar: { justifyContent: 'space-between', marginVertical: -space.lg, marginRight: -space.md },
});
