import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { getToneColors } from '../../config/colors';
import { radii, spacing } from '../../config/spacing';
import { useServerTime } from '../../hooks/useServerTime';
import { useTheme } from '../../hooks/useTheme';
import { formatCountdown, getRemainingSeconds, WARNING_SECONDS } from '../../utils/examTime';

/** The width of a character, which keeps the pill steady: Lexend's digits are proportional. */
const CHARACTER_WIDTH = 9.6;

export function ExamTimer({ deadline }: { deadline: string }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const remainingSeconds = useServerTime((time) => getRemainingSeconds(deadline, time));
  const time = formatCountdown(remainingSeconds);
  const tone = remainingSeconds < WARNING_SECONDS ? 'danger' : 'primary';

  return (
    <View
      accessible
      role="timer"
      aria-label={t('exams.taking.timeLeft', { time })}
      style={[styles.pill, { backgroundColor: getToneColors(colors, tone).background }]}
    >
      <Icon name="timer-outline" size={16} color={tone} />
      <AppText
        weight="semibold"
        color={tone}
        align="center"
        maxFontSizeMultiplier={1.2}
        style={{ minWidth: time.length * CHARACTER_WIDTH }}
      >
        {time}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
});
