import { range } from 'es-toolkit';
import { View } from 'react-native';

import { themedStyles } from '@/constants/theme';
import { radius } from '@/constants/tokens';

import { Row } from './layout';

export function StepDots({ step, of }: { step: number; of: number }) {
  const styles = useStyles();
  return (
    <Row accessible role="progressbar" aria-label={`Step ${step} of ${of}`}>
      {range(1, of + 1).map((dot) => (
        <View
          key={dot}
          style={[styles.dot, dot <= step && styles.reached, dot === step && styles.current]}
        />
      ))}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  dot: { width: 8, height: 8, borderRadius: radius.pill, backgroundColor: colors.border },
  reached: { backgroundColor: colors.primary },
  current: { width: 28 },
}));
