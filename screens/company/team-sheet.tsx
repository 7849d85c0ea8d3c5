import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { Field } from '@/components/ui/field';
import { Row } from '@/components/ui/layout';
import { Section } from '@/components/ui/section';
import { Sheet } from '@/components/ui/sheet';
import type { Team } from '@/core/profile/teams';
import { countOf } from '@/core/text/countOf';
import { useTeamRename } from '@/domains/company/useTeamRename';

type Props = { team: Team; teams: Team[]; onClose: () => void };

export function TeamSheet({ team, teams, onClose }: Props) {
  const form = useTeamRename(team, teams, onClose);
  const { mergesWith, suggestions } = form;

  return (
    <Sheet title={team.name} onClose={onClose}>
      <Field
        label="Team name"
        value={form.typed}
        onChangeText={form.change}
        error={form.error}
        hint="Whoever types the old name joins this team."
        autoCorrect={false}
      />
      {mergesWith && (
        <Banner
          icon="git-merge"
          message={`${countOf(team.memberCount, 'member')} will join ${mergesWith.name}, and will not be matched with its ${countOf(mergesWith.memberCount, 'member')}. This can’t be undone.`}
        />
      )}
      {!mergesWith && suggestions.length > 0 && (
        <Section title="Or merge with">
          <Row wrap>
            {suggestions.map((name) => (
              <Chip
                key={name}
                label={name}
                spokenLabel={`Merge with ${name}`}
                onPress={() => form.change(name)}
              />
            ))}
          </Row>
        </Section>
      )}
      <Button
        label={mergesWith ? 'Merge the teams' : 'Rename'}
        disabled={form.typed === team.name}
        pending={form.isSaving}
        onPress={form.save}
      />
    </Sheet>
  );
}
