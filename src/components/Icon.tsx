import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons';
import { StyleSheet } from 'react-native';

import { getForegroundColor, type ForegroundColor } from '../config/colors';
import { useLocale } from '../hooks/useLocale';
import { useTheme } from '../hooks/useTheme';

export type IconName = IoniconsIconName;

const DIRECTIONAL_ICON = /-(back|forward)|^(log-in|log-out|trending|list|open|send)/;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ForegroundColor;
}

/** Decorative: the control or row that contains an icon provides the VoiceOver label. */
export function Icon({ name, size = 20, color = 'text' }: IconProps) {
  const { colors } = useTheme();
  const { isRtl } = useLocale();
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={getForegroundColor(colors, color)}
      style={isRtl && DIRECTIONAL_ICON.test(name) && styles.mirrored}
    />
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
