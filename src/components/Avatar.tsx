import { Image, type ImageSource } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { getToneColors, type Tone } from '../config/colors';
import { radii } from '../config/spacing';
import { useTheme } from '../hooks/useTheme';
import { getInitials } from '../utils/names';
import { AppText } from './AppText';

const MIN_SIZE_FOR_TWO_INITIALS = 36;
const MIN_FONT_SIZE = 14;

interface AvatarProps {
  name: string;
  source?: ImageSource | string | null;
  size?: number;
  tone?: Tone;
}

export function Avatar({ name, source, size = 44, tone = 'primary' }: AvatarProps) {
  const { colors } = useTheme();
  const initials = getInitials(name);
  const backgroundColor = getToneColors(colors, tone).background;

  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size, backgroundColor }]}>
      <AppText
        weight="semibold"
        color={tone}
        allowFontScaling={false}
        style={{
          fontSize: Math.max(MIN_FONT_SIZE, Math.round(size * 0.38)),
          lineHeight: Math.round(size * 0.6),
        }}
      >
        {size < MIN_SIZE_FOR_TWO_INITIALS ? [...initials][0] : initials}
      </AppText>
      {/* A disk cache would keep the photo after sign-out. */}
      {source ? (
        <Image
          source={source}
          cachePolicy="memory"
          accessibilityIgnoresInvertColors
          testID="avatar-photo"
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.pill,
  },
});
