import { StyleSheet, View } from 'react-native';

import type { ForegroundColor } from '../config/colors';
import { spacing } from '../config/spacing';
import { AppText } from './AppText';

export interface Stat {
  label: string;
  value: string | number;
  color?: ForegroundColor;
}

interface StatRowProps {
  stats: readonly Stat[];
  isOnHero?: boolean;
}

export function StatRow({ stats, isOnHero = false }: StatRowProps) {
  return (
    <View style={styles.row}>
      {stats.map(({ label, value, color = isOnHero ? 'onHero' : 'text' }) => (
        <View key={label} accessible aria-label={`${value} ${label}`} style={styles.stat}>
          <AppText variant="title" color={color} align="center">
            {value}
          </AppText>
          <AppText
            variant="label"
            color={isOnHero ? 'onHeroSecondary' : 'textSecondary'}
            align="center"
          >
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  stat: { flexGrow: 1, minWidth: '25%' },
});
