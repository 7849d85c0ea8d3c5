import { useNavigation } from '@react-navigation/native';

import { Chip } from '@/components/ui/chip';
import { Row } from '@/components/ui/layout';
import { describeAway, describeRepeat } from '@/core/slots/wording';
import { useAbsences } from '@/domains/slots/useAvailability';
import { useRepeats } from '@/domains/slots/useSlots';

/** The ways to a member's routines and absences. */
export function RoutineChips() {
  const navigation = useNavigation();
  const repeats = useRepeats().data ?? [];
  const [absence, ...later] = useAbsences();
  const andMore = later.length > 0 ? ` +${later.length}` : '';

  return (
    <Row wrap>
      {repeats.map((repeat) => (
        <Chip
          key={repeat.id}
          icon={repeat.renewsAt === null ? 'pause' : 'repeat'}
          label={describeRepeat(repeat)}
          onPress={() => navigation.navigate('Routine', { repeatId: repeat.id })}
        />
      ))}
      <Chip
        icon="airplane"
        label={absence ? `Away ${describeAway(absence)}${andMore}` : 'I’m away'}
        onPress={() => navigation.navigate('Away')}
      />
    </Row>
  );
}
