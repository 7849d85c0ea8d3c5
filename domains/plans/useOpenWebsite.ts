import { Linking } from 'react-native';

import { useAction } from '@/domains/feedback/useAction';

export function useOpenWebsite(): (url: string) => void {
  return useAction((url: string) => Linking.openURL(url)).run;
}
