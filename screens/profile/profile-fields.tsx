import { PhotoChooser } from '@/components/profile/photo-chooser';
import { TagPicker } from '@/components/profile/tag-picker';
import { Chip } from '@/components/ui/chip';
import { FormField } from '@/components/ui/form-field';
import { Column, Row } from '@/components/ui/layout';
import type { ProfileForm } from '@/domains/profile/useProfileForm';

function TeamSuggestions({ form }: { form: ProfileForm }) {
  const { nearestTeam, teamSuggestions, setTeam } = form;
  return (
    <Row wrap>
      {nearestTeam && (
        <Chip
          icon="help-circle"
          label={`Did you mean ${nearestTeam}?`}
          onPress={() => setTeam(nearestTeam)}
        />
      )}
      {teamSuggestions
        .filter((team) => team !== nearestTeam)
        .map((team) => (
          <Chip key={team} label={team} onPress={() => setTeam(team)} />
        ))}
    </Row>
  );
}

export function ProfileFields({ form }: { form: ProfileForm }) {
  const { control, suggestedName, mergedTeam } = form;
  return (
    <>
      <PhotoChooser
        person={form.person}
        previewUri={form.pickedPhotoUri}
        isChoosing={form.choosePhoto.isPending}
        onChoose={form.choosePhoto.run}
        onRemove={form.removePhoto}
      />
      <Column gap="sm">
        <FormField
          control={control}
          name="displayName"
          label="Name"
          placeholder="As colleagues know you"
          autoComplete="name"
          autoCapitalize="words"
        />
        {suggestedName && (
          <Row>
            <Chip label={suggestedName} onPress={() => form.setName(suggestedName)} />
          </Row>
        )}
      </Column>
      <Column gap="sm">
        <FormField
          control={control}
          name="team"
          label="Team"
          placeholder="The people you see every day"
          hint={
            mergedTeam
              ? `This team is now called ${mergedTeam}, so you will join that.`
              : 'You are never matched with your own team.'
          }
          autoCorrect={false}
        />
        <TeamSuggestions form={form} />
      </Column>
      <FormField control={control} name="title" label="Job title" placeholder="Optional" />
      <TagPicker tags={form.tags} onChange={form.setTags} />
    </>
  );
}
