import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import type { Profile } from '@/core/model/user';
import { jpegUri } from '@/core/profile/photo';
import { profileSchema } from '@/core/profile/profileSchema';
import { suggestTeams } from '@/core/profile/teams';
import { useServices } from '@/domains/app/services';
import { useAction } from '@/domains/feedback/useAction';
import { useAnswer } from '@/domains/feedback/useCall';
import { useMember } from '@/domains/session/member';
import { saveProfile } from '@/services/repositories/users';

const AS_EDIT = { shouldDirty: true, shouldValidate: true };

export function useProfileForm(onSaved?: () => void) {
  const { firebase, newId, pickPhoto } = useServices();
  const member = useMember();
  const companyTeams = useAnswer('listTeams', {}).data?.teams ?? [];
  const [pickedJpeg, setPickedJpeg] = useState<string | null>(null);

  const { control, handleSubmit, setValue, formState } = useForm({
    resolver: zodResolver(profileSchema),
    defaultValues: { ...member, title: member.title ?? '' },
  });
  const [displayName, team, photoUrl, tags] = useWatch({
    control,
    name: ['displayName', 'team', 'photoUrl', 'tags'],
  });

  function setPhoto(jpegBase64: string | null) {
    setPickedJpeg(jpegBase64);
    setValue('photoUrl', jpegBase64 && `photos/${newId()}`, AS_EDIT);
  }

  const choosePhoto = useAction(async () => {
    const jpegBase64 = await pickPhoto();
    if (jpegBase64) setPhoto(jpegBase64);
  });
  const save = useAction(
    (profile: Profile) => saveProfile(firebase, member.id, profile, pickedJpeg),
    { onDone: onSaved },
  );

  return {
    control,
    person: { id: member.id, displayName: displayName.trim(), photoUrl },
    pickedPhotoUri: pickedJpeg ? jpegUri(pickedJpeg) : undefined,
    choosePhoto,
    removePhoto: () => setPhoto(null),
    teamSuggestions: suggestTeams(companyTeams, team),
    setTeam: (team: string) => setValue('team', team, AS_EDIT),
    tags,
    setTags: (tags: string[]) => setValue('tags', tags, AS_EDIT),
    hasChanges: formState.isDirty,
    isSaving: save.isPending,
    submit: () => void handleSubmit((profile) => save.run(profile))(),
  };
}

export type ProfileForm = ReturnType<typeof useProfileForm>;
