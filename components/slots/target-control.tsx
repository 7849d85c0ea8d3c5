import { FieldNote } from '@/components/ui/field-note';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { targetSchema, type Target } from '@/core/model/slot';

import { TARGETS } from './choices';

const OPTIONS = targetSchema.options.map((target) => ({ ...TARGETS[target], value: target }));

type Props = { target: Target; onChange: (target: Target) => void };

export function TargetControl({ target, onChange }: Props) {
  return (
    <>
      <SegmentedControl label="Match with" options={OPTIONS} value={target} onChange={onChange} />
      <FieldNote hint={TARGETS[target].detail} />
    </>
  );
}
