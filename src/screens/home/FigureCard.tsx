import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import type { IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import type { Tone } from '../../config/colors';
import { spacing } from '../../config/spacing';

interface FigureCardProps {
  icon: IconName;
  tone: Tone;
  title: string;
  caption: string;
  onPress: () => void;
  children: ReactNode;
}

export function FigureCard({ icon, tone, title, caption, onPress, children }: FigureCardProps) {
  return (
    <Card onPress={onPress} style={styles.card}>
      <View style={styles.header}>
        <IconTile icon={icon} tone={tone} size={30} />
        <AppText variant="caption" color="textSecondary" style={styles.title}>
          {title}
        </AppText>
      </View>
      {children}
      <AppText variant="label" color="textSecondary" align="script" numberOfLines={2}>
        {caption}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginBottom: spacing.sm },
  title: { flex: 1 },
});
