import { SvgXml } from 'react-native-svg';

import { markSvg } from '@/constants/mark';

export function Mark({ size }: { size: number }) {
  return <SvgXml xml={markSvg()} width={size} height={size} />;
}
