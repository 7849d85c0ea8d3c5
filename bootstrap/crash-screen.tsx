import type { FallbackProps } from 'react-error-boundary';

import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';

export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  return (
    <Screen edges={['top', 'bottom']}>
      <EmptyState
        icon="bandage"
        title="Noonish has stopped"
        message="Something went wrong on our side. Your slots and messages are safe."
        action={{ label: 'Start again', onPress: resetErrorBoundary }}
      />
    </Screen>
  );
}
