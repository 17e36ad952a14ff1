import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, sizes, type Tone, TONES, useTheme } from '@/theme';

import { Text } from '../base/Text';

const AVATAR_TONES: Tone[] = ['primary', 'accent', 'protein', 'fat', 'water'];

function getInitials(name: string): string {
  // Array.from splits by code point, which keeps surrogate pairs intact.
  const initials = name.split(/\s+/).flatMap((word) => Array.from(word).slice(0, 1));
  return initials.slice(0, 2).join('').toUpperCase();
}

function selectTone(name: string): Tone {
  const hash = Array.from(name).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return AVATAR_TONES[hash % AVATAR_TONES.length] ?? 'primary';
}

interface AvatarProps {
  name: string;
  photoUri?: string;
  size?: number;
  /** Defaults to a tone derived from `name`. */
  tone?: Tone;
}

export function Avatar({
  name,
  photoUri,
  size = sizes.touchTarget,
  tone = selectTone(name),
}: AvatarProps): ReactElement {
  const { colors } = useTheme();
  const { color, tint } = TONES[tone];
  return (
    <View
      aria-hidden
      style={[styles.avatar, { width: size, height: size, backgroundColor: colors[tint] }]}
    >
      <Text
        weight="semibold"
        color={color}
        allowFontScaling={false}
        style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
      >
        {getInitials(name)}
      </Text>
      {photoUri !== undefined && (
        <Image source={{ uri: photoUri }} recyclingKey={photoUri} style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
});
