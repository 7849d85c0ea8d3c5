import { Button, type Action } from '@/components/ui/button';
import type { IconName } from '@/components/ui/icon';
import { IconBadge } from '@/components/ui/icon-badge';
import { Row, Words } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import type { Tone } from '@/constants/palette';

type Props = {
  icon: IconName;
  tone: Tone;
  label: string;
  detail: string;
  action?: Action & { spokenLabel: string };
};

/** The time or the place of a plan, and what the member can do about it. */
export function StepRow({ icon, tone, label, detail, action }: Props) {
  return (
    <Row gap="md">
      <IconBadge icon={icon} tone={tone} size={36} />
      <Row fill wrap>
        <Words>
          <Text variant="calloutStrong">{label}</Text>
          <Text variant="small" tone="muted">
            {detail}
          </Text>
        </Words>
        {action && <Button {...action} variant="tinted" compact />}
      </Row>
    </Row>
  );
}
