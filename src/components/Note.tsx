import { StyleSheet, View } from 'react-native';

import type { ForegroundColor } from '../config/colors';
import { spacing } from '../config/spacing';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface NoteProps {
  icon: IconName;
  text: string;
  color?: ForegroundColor;
}

export function Note({ icon, text, color = 'textSecondary' }: NoteProps) {
  return (
    <View style={styles.note}>
      <Icon name={icon} size={16} color={color} />
      <AppText variant="caption" color={color} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  text: { flexShrink: 1 },
});
