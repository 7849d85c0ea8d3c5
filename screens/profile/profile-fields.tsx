import { PhotoChooser } from '@/components/profile/photo-chooser';
import { TagPicker } from '@/components/profile/tag-picker';
import { Chip } from '@/components/ui/chip';
import { FormField } from '@/components/ui/form-field';
import { Column, Row } from '@/components/ui/layout';
import type { ProfileForm } from '@/domains/profile/useProfileForm';

export function ProfileFields({ form }: { form: ProfileForm }) {
  const { control } = form;
  return (
    <>
      <PhotoChooser
        person={form.person}
        previewUri={form.pickedPhotoUri}
        isChoosing={form.choosePhoto.isPending}
        onChoose={form.choosePhoto.run}
        onRemove={form.removePhoto}
      />
      <FormField
        control={control}
        name="displayName"
        label="Name"
        placeholder="As colleagues know you"
        autoComplete="name"
        autoCapitalize="words"
      />
      <Column gap="sm">
        <FormField
          control={control}
          name="team"
          label="Team"
          placeholder="The people you see every day"
          hint="You are never matched with your own team."
          autoCorrect={false}
        />
        <Row wrap>
          {form.teamSuggestions.map((team) => (
            <Chip key={team} label={team} onPress={() => form.setTeam(team)} />
          ))}
        </Row>
      </Column>
      <FormField control={control} name="title" label="Job title" placeholder="Optional" />
      <TagPicker tags={form.tags} onChange={form.setTags} />
    </>
  );
}
