import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { useSelectedStudent } from '../../context/StudentsContext';
import { useDelayedFlag } from '../../hooks/useDelayedFlag';
import { useFormat } from '../../hooks/useFormat';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLocalAttempts } from '../../hooks/useLocalAttempts';

const SLOW_SUBMISSION_MS = 4000;

export function QueuedSubmission({ clientTimestamp }: { clientTimestamp: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatInstant } = useFormat();
  const { timeZone } = useSelectedStudent().teacher;
  const { hasStorageFailed } = useLocalAttempts();
  const isOnline = useIsOnline();
  const isSlow = useDelayedFlag(isOnline, SLOW_SUBMISSION_MS);

  if (isOnline && !isSlow) {
    return <EmptyState icon="cloud-upload-outline" title={t('exams.queued.sending')} />;
  }

  const sentences = [
    t('exams.queued.finished', { time: formatInstant(clientTimestamp, timeZone, 'time') }),
    t(hasStorageFailed ? 'exams.queued.storageFailed' : 'exams.queued.safe'),
    ...(isOnline ? [t('exams.queued.retrying')] : []),
  ];
  return (
    <EmptyState
      icon="cloud-upload-outline"
      tone={hasStorageFailed ? 'danger' : 'warning'}
      title={t(isOnline ? 'exams.queued.delayedTitle' : 'exams.willSubmit')}
      message={sentences.join(' ')}
      action={{
        label: t('exams.queued.back'),
        onPress: () => navigation.navigate('Tabs', { screen: 'Exams' }, { pop: true }),
      }}
    />
  );
}
