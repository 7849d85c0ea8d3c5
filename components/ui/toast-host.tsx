import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';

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

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return <Toast config={config} topOffset={insets.top + HEADER_HEIGHT + space.sm} />;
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
