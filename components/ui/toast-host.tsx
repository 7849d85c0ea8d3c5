import { without } from 'es-toolkit';
import { createContext, use, useEffect, useId } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams, type ToastShowParams } from 'react-native-toast-message';
import { create } from 'zustand';

import { themedStyles } from '@/constants/theme';
import { radius, space } from '@/constants/tokens';

import { Button } from './button';
import { HEADER_HEIGHT } from './header';
import { Icon } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { useAnnouncement } from './useAnnouncement';

type Props = ToastConfigParams<{ retry?: () => void }>;

function ToastCard({ type, text1: message, isVisible, props: { retry } }: Props) {
  const styles = useStyles();
  useAnnouncement(isVisible ? message : undefined);
  if (!message) return null;

  return (
    <Row
      gap="md"
      aria-hidden={!isVisible}
      style={[styles.toast, type === 'error' && styles.failure]}
    >
      {type === 'success' ? (
        <Icon name="checkmark-circle" tone="success" />
      ) : (
        <Icon name="alert-circle" tone="danger" />
      )}
      <Text variant="calloutStrong" style={styles.message}>
        {message}
      </Text>
      {retry && <Button label="Retry" variant="tinted" compact onPress={retry} />}
    </Row>
  );
}

const renderCard = (props: Props) => <ToastCard {...props} />;
const config = { success: renderCard, error: renderCard };

export const ToastContext = createContext<ToastShowParams | undefined>(undefined);

function CurrentToast() {
  const insets = useSafeAreaInsets();
  const toast = use(ToastContext);
  useEffect(() => {
    if (toast) Toast.show(toast);
    else Toast.hide();
  }, [toast]);

  return <Toast config={config} topOffset={insets.top + HEADER_HEIGHT + space.sm} />;
}

const useHosts = create<{ ids: string[] }>(() => ({ ids: [] }));

/** A modal covers the app, so each has a host of its own. The toast is in the one that came last. */
export function ToastHost() {
  const id = useId();
  const isInFront = useHosts(({ ids }) => ids.at(-1) === id);
  useEffect(() => {
    useHosts.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useHosts.setState(({ ids }) => ({ ids: without(ids, id) }));
  }, [id]);

  return isInFront && <CurrentToast />;
}

const useStyles = themedStyles((colors) => ({
  toast: {
    alignSelf: 'stretch',
    minHeight: 60,
    marginHorizontal: space.md,
    paddingVertical: space.sm,
    paddingLeft: space.lg,
    paddingRight: space.sm,
    borderRadius: radius.dialog,
    borderWidth: 1,
    borderColor: colors.success,
    backgroundColor: colors.card,
    boxShadow: `0 10px 28px -10px ${colors.scrim}`,
  },
  failure: { borderColor: colors.danger },
  message: { flex: 1 },
}));
