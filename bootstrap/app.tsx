import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { InputListenerContext } from '@/components/ui/inputListener';
import { ToastContext, ToastHost } from '@/components/ui/toast-host';
import { SchemeContext } from '@/constants/theme';
import { OnlineContext, useConnectionWatch } from '@/domains/app/connection';
import { ServicesContext } from '@/domains/app/services';
import { reportError } from '@/domains/diagnostics/reportError';
import { noteInput, useCurrentToast } from '@/domains/feedback/toasts';
import { useIncomingLinks } from '@/domains/notices/chatLinks';
import type { Services } from '@/services/services';

import { CrashScreen } from './crash-screen';
import { SessionRoot } from './session-root';
import { useScheme } from './useScheme';
import { useStartUp } from './useStartUp';

function WithToasts({ children }: { children: ReactNode }) {
  const toast = useCurrentToast();
  return (
    <InputListenerContext value={noteInput}>
      <ToastContext value={toast}>
        {children}
        <ToastHost />
      </ToastContext>
    </InputListenerContext>
  );
}

export function App({ services }: { services: Services }) {
  const { isReady, account } = useStartUp(services);
  const isOnline = useConnectionWatch(services);
  const scheme = useScheme(services);
  useIncomingLinks();
  if (!isReady) return null;

  return (
    <ServicesContext value={services}>
      <OnlineContext value={isOnline}>
        <SchemeContext value={scheme}>
          <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
          <GestureHandlerRootView>
            <SafeAreaProvider>
              <KeyboardProvider>
                {/* The key drops all that one account had on screen before the next one comes. */}
                <ErrorBoundary
                  key={account?.userId}
                  FallbackComponent={CrashScreen}
                  onError={reportError}
                >
                  <WithToasts>
                    <SessionRoot account={account} />
                  </WithToasts>
                </ErrorBoundary>
              </KeyboardProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </SchemeContext>
      </OnlineContext>
    </ServicesContext>
  );
}
