import { NavigationContainerRefContext } from '@react-navigation/native';
import { use, useEffect } from 'react';
import { Platform } from 'react-native';

import { errorReportSchema } from '@/core/diagnostics/errorReport';
import { Refusal } from '@/core/refusal';
import { watchAppState } from '@/domains/app/appState';
import { useIsOnline } from '@/domains/app/connection';
import { useServices } from '@/domains/app/services';
import { APP_VERSION } from '@/domains/app/version';
import { perAccount } from '@/domains/session/account';
import { useMember } from '@/domains/session/member';
import type { Firebase } from '@/services/firebase/connection';
import { call, Unreachable } from '@/services/firebase/requests';

import { createDiagnosticsLog, type DiagnosticsLog } from './diagnosticsLog';
import { keepErrorsWith, reportError } from './reportError';

const useLog = perAccount(({ storage }) =>
  createDiagnosticsLog(storage.value('errorReports', errorReportSchema.array())),
);

async function send(firebase: Firebase, log: DiagnosticsLog) {
  const batch = await log.take();
  if (!batch) return;
  try {
    await call(firebase, 'sendDiagnostics', { ...batch, build: `${Platform.OS} ${APP_VERSION}` });
  } catch (error) {
    // A batch that is over the limit or doesn't arrive is dropped: a retry could count it twice.
    if (!(error instanceof Refusal || error instanceof Unreachable)) throw error;
  }
}

/** Saves an uncaught error before React Native ends the app, until the result is called. */
function watchUncaught(log: DiagnosticsLog) {
  const handleAsUsual = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error: unknown, isFatal) => {
    void log.addError(error).finally(() => handleAsUsual(error, isFatal));
  });
  return () => ErrorUtils.setGlobalHandler(handleAsUsual);
}

/** Collects usage counts and error reports, only while the member's switch is on. */
export function useDiagnostics(): void {
  const { firebase } = useServices();
  const { sharesDiagnostics } = useMember();
  const isOnline = useIsOnline();
  const navigation = use(NavigationContainerRefContext);
  const log = useLog();

  // Not undone on unmounting: a crash unmounts this just before it is reported.
  useEffect(() => {
    keepErrorsWith(sharesDiagnostics ? log.addError : undefined);
    if (!sharesDiagnostics) log.take().catch(reportError);
  }, [log, sharesDiagnostics]);

  useEffect(() => {
    if (sharesDiagnostics) return watchUncaught(log);
  }, [log, sharesDiagnostics]);

  useEffect(() => {
    if (!sharesDiagnostics || !isOnline) return;
    const flush = () => void send(firebase, log).catch(reportError);
    flush();
    return watchAppState(flush);
  }, [firebase, isOnline, log, sharesDiagnostics]);

  // After the first flush, so that opening the app makes no call unless an error is waiting.
  useEffect(() => {
    if (!sharesDiagnostics) return;
    const count = () => log.countVisit(navigation?.getCurrentRoute()?.name);
    count();
    return navigation?.addListener('state', count);
  }, [log, navigation, sharesDiagnostics]);
}
