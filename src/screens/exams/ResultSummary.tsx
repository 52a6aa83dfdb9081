import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Attempt } from '../../api/exams/types';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { HeroCard } from '../../components/HeroCard';
import { Icon } from '../../components/Icon';
import { ProgressRing } from '../../components/ProgressRing';
import { heroColors } from '../../config/colors';
import { spacing } from '../../config/spacing';
import { useSelectedStudent } from '../../context/StudentsContext';
import { useFormat } from '../../hooks/useFormat';

const RING_SIZE = 128;

export function ResultSummary({ attempt }: { attempt: Attempt }) {
  const { t } = useTranslation();
  const { formatInstant } = useFormat();
  const { timeZone } = useSelectedStudent().teacher;
  const { state, score, submittedAt, deadline, review, keysReleaseAt } = attempt;
  const formatTime = (instant: string) => formatInstant(instant, timeZone, 'dateTime');

  return (
    <>
      <HeroCard style={styles.hero}>
        {score === null ? (
          <PendingScore attempt={attempt} />
        ) : (
          <ScoreRing attempt={attempt} score={score} />
        )}
        <View style={styles.text}>
          <AppText variant="heading" color="onHero" align="center">
            {attempt.title}
          </AppText>
          <AppText variant="caption" color="onHeroSecondary" align="center">
            {submittedAt
              ? t('exams.result.submitted', { time: formatTime(submittedAt) })
              : t('exams.result.ended', { time: formatTime(deadline) })}
          </AppText>
        </View>
      </HeroCard>
      {state === 'expired' && <Banner icon="time" message={t('exams.result.expired')} />}
      {keysReleaseAt && (
        <Banner
          tone="primary"
          icon="lock-closed"
          message={t('exams.result.reviewLater', { time: formatTime(keysReleaseAt) })}
        />
      )}
      {state !== 'in_progress' && !review && !keysReleaseAt && (
        <Banner tone="neutral" icon="eye-off" message={t('exams.result.reviewHidden')} />
      )}
    </>
  );
}

function ScoreRing({ attempt, score }: { attempt: Attempt; score: number }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const values = { score: formatNumber(score), maxScore: formatNumber(attempt.maxScore) };
  return (
    <ProgressRing
      isOnHero
      size={RING_SIZE}
      percentage={attempt.percentage}
      accessibilityLabel={t('common.spokenScore', values)}
    >
      <AppText variant="display" color="onHero" maxFontSizeMultiplier={1} style={styles.score}>
        {values.score}
      </AppText>
      <AppText variant="caption" color="onHeroSecondary" maxFontSizeMultiplier={1.2}>
        {t('exams.result.outOf', values)}
      </AppText>
    </ProgressRing>
  );
}

function PendingScore({ attempt }: { attempt: Attempt }) {
  const { t } = useTranslation();
  return (
    <>
      <ProgressRing isOnHero size={80} percentage={null}>
        <Icon name="hourglass-outline" size={36} color="onHero" />
      </ProgressRing>
      <View style={styles.pendingText}>
        <AppText variant="title" color="onHero" align="center">
          {t('exams.awaitingMarking')}
        </AppText>
        <AppText variant="caption" color="onHeroSecondary" align="center">
          {t(
            attempt.isAwaitingMarking
              ? 'exams.result.awaitingMessage'
              : 'exams.result.endedMessage',
          )}
        </AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: spacing.md, paddingVertical: spacing.xxl },
  text: { alignSelf: 'stretch' },
  pendingText: {
    alignSelf: 'stretch',
    paddingBottom: spacing.lg,
    borderBottomWidth: 1,
    borderBottomColor: heroColors.track,
  },
  score: { fontSize: 32, lineHeight: 40 },
});
