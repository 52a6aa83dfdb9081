import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { useServices } from '../../context/ServicesContext';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLocalAttempts } from '../../hooks/useLocalAttempts';
import { useServerTime } from '../../hooks/useServerTime';
import { getRemainingSeconds, WARNING_SECONDS } from '../../utils/examTime';

/** Shows only the most urgent warning, which leaves room for the question on a small phone. */
export function ExamWarning({ deadline }: { deadline: string }) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { hasStorageFailed } = useLocalAttempts();
  const isOnline = useIsOnline();
  const isLastMinute = useServerTime(
    (time) => getRemainingSeconds(deadline, time) < WARNING_SECONDS,
  );

  useEffect(() => {
    if (isLastMinute) haptics.playWarning();
  }, [isLastMinute, haptics]);

  if (isLastMinute) {
    return <Banner tone="danger" icon="alarm" message={t('exams.taking.lastMinute')} />;
  }
  if (hasStorageFailed) return <Banner tone="danger" message={t('exams.taking.storageFailed')} />;
  if (!isOnline) return <Banner icon="cloud-offline" message={t('exams.taking.offline')} />;
  return null;
}
