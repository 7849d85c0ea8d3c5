import { useCodeForm } from '@/domains/signIn/useCodeForm';
import type { ScreenProps } from '@/navigation/routes';

import { CodePage } from './code-page';

export function CodeScreen({ route: { params } }: ScreenProps<'Code'>) {
  return <CodePage email={params.email} form={useCodeForm(params)} action="Sign in" />;
}
