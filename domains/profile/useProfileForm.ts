import { zodResolver } from '@hookform/resolvers/zod';
import { isEqual, pickBy } from 'es-toolkit';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import type { Profile } from '@/core/model/user';
import { nameInAddress } from '@/core/profile/nameInAddress';
import { jpegUri } from '@/core/profile/photo';
import { profileSchema } from '@/core/profile/profileSchema';
import { mergedNameOf, nearestTeam, suggestTeams } from '@/core/profile/teams';
import { useServices } from '@/domains/app/services';
import { showFailure } from '@/domains/feedback/toasts';
import { useAction } from '@/domains/feedback/useAction';
import { useAnswer } from '@/domains/feedback/useCall';
import { useMember } from '@/domains/session/member';
import { saveProfile } from '@/services/repositories/users';

const AS_EDIT = { shouldDirty: true, shouldValidate: true };

const LOCKED = 'You’ve changed your profile a lot today. Try again tomorrow.';

export function useProfileForm(onSaved?: () => void) {
  const { firebase, newId, now, pickPhoto } = useServices();
  const member = useMember();
  const [opened] = useState<Profile>(member);
  const { teams = [], merges = [] } = useAnswer('listTeams', {}).data ?? {};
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
    (changes: Partial<Profile>) => saveProfile(firebase, member.id, changes, pickedJpeg),
    { onDone: onSaved },
  );

  /** Only what was edited, as an admin may have renamed the team since the form opened. */
  function saveChanges(profile: Profile) {
    if ((member.profileLockedUntil ?? 0) > now()) showFailure(LOCKED);
    else save.run(pickBy(profile, (value, field) => !isEqual(value, opened[field])));
  }

  const mergedTeam = mergedNameOf(merges, team);

  return {
    control,
    person: { id: member.id, displayName: displayName.trim(), photoUrl },
    pickedPhotoUri: pickedJpeg ? jpegUri(pickedJpeg) : undefined,
    choosePhoto,
    removePhoto: () => setPhoto(null),
    suggestedName: displayName === '' ? nameInAddress(member.email) : undefined,
    setName: (name: string) => setValue('displayName', name, AS_EDIT),
    mergedTeam,
    nearestTeam: mergedTeam ? undefined : nearestTeam(teams, team),
    teamSuggestions: suggestTeams(teams, team),
    setTeam: (team: string) => setValue('team', team, AS_EDIT),
    tags,
    setTags: (tags: string[]) => setValue('tags', tags, AS_EDIT),
    hasChanges: formState.isDirty,
    isSaving: save.isPending,
    submit: () => void handleSubmit(saveChanges)(),
  };
}

export type ProfileForm = ReturnType<typeof useProfileForm>;
