import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../config/spacing';
import { useFormat } from '../hooks/useFormat';
import { useLocale } from '../hooks/useLocale';
import { AppText } from './AppText';

interface ScoreTextProps {
  score: number;
  maxScore: number;
  variant?: 'heading' | 'title';
}

/** A score that reads left to right in both languages, as in `18 / 20`. */
export function ScoreText({ score, maxScore, variant = 'heading' }: ScoreTextProps) {
  const { t } = useTranslation();
  const { isRtl } = useLocale();
  const { formatNumber } = useFormat();
  const values = { score: formatNumber(score), maxScore: formatNumber(maxScore) };

  return (
    <View
      accessible
      aria-label={t('common.spokenScore', values)}
      style={[styles.row, isRtl && styles.reversed]}
    >
      <AppText variant={variant}>{values.score}</AppText>
      <AppText variant="caption" color="textSecondary">{`/ ${values.maxScore}`}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.xs },
  reversed: { flexDirection: 'row-reverse', justifyContent: 'flex-end' },
});
