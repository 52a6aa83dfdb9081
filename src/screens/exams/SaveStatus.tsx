import { useTranslation } from 'react-i18next';

import { hasUnsentAnswers, type LocalAttempt } from '../../api/exams/localAttempt';
import { Note } from '../../components/Note';
import { useDelayedFlag } from '../../hooks/useDelayedFlag';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLocalAttempts } from '../../hooks/useLocalAttempts';

const SLOW_UPLOAD_MS = 4000;

export function SaveStatus({ attempt }: { attempt: LocalAttempt }) {
  const { t } = useTranslation();
  const { hasStorageFailed } = useLocalAttempts();
  const isOnline = useIsOnline();
  const isUnsent = hasUnsentAnswers(attempt);
  const isSlow = useDelayedFlag(isUnsent, SLOW_UPLOAD_MS);

  if (attempt.revision === 0) return null;
  if (!isUnsent) return <Note icon="cloud-done-outline" text={t('exams.taking.saved')} />;
  if (hasStorageFailed || (isOnline && !isSlow)) {
    return <Note icon="cloud-upload-outline" text={t('exams.taking.saving')} />;
  }
  return <Note icon="phone-portrait-outline" text={t('exams.taking.savedOnPhone')} />;
}
