import { skipToken, useQuery } from '@tanstack/react-query';
import { sumBy } from 'es-toolkit';
import { Image } from 'expo-image';
import { createContext, use } from 'react';
import { StyleSheet, View } from 'react-native';

import { PERSON_TONES, tint, type Tone } from '@/constants/palette';
import { useColors } from '@/constants/theme';
import { radius } from '@/constants/tokens';
import { FORMER_MEMBER } from '@/core/model/match';
import type { Person } from '@/core/model/user';
import { initialsOf } from '@/core/text/characters';

import { Icon } from './icon';
import { Text } from './text';

/** Turns a `photoUrl` into an image's URI. It is handed in, as components know no backend. */
export const PhotoLoaderContext = createContext<
  ((photoUrl: string) => Promise<string | null>) | null
>(null);

function toneOf(id: string): Tone {
  const sum = sumBy(id.split(''), (character) => character.charCodeAt(0));
  return PERSON_TONES[sum % PERSON_TONES.length] ?? 'primary';
}

type Props = {
  person: Person;
  size?: number;
  tone?: Tone;
  /** A photo that is not saved yet. */
  previewUri?: string;
};

/** Initials, which the photo covers once it has loaded. */
export function Avatar({
  person: { id, displayName, photoUrl },
  size = 44,
  tone = toneOf(id),
  previewUri,
}: Props) {
  const colors = useColors();
  const loadPhoto = use(PhotoLoaderContext);
  const { data: savedUri } = useQuery({
    queryKey: ['photo', photoUrl],
    queryFn: photoUrl && loadPhoto && !previewUri ? () => loadPhoto(photoUrl) : skipToken,
    // A new photo gets a new URL.
    staleTime: Infinity,
  });
  const uri = previewUri ?? savedUri;

  return (
    <View
      aria-hidden
      style={[styles.circle, { width: size, height: size, backgroundColor: tint(colors[tone]) }]}
    >
      {displayName && displayName !== FORMER_MEMBER ? (
        <Text
          variant="label"
          tone={tone}
          allowFontScaling={false}
          style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
        >
          {initialsOf(displayName)}
        </Text>
      ) : (
        <Icon name="person" tone={tone} size={size * 0.45} />
      )}
      {uri && <Image source={uri} cachePolicy="memory" style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    overflow: 'hidden',
  },
});
