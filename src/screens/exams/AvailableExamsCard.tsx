import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { StudentSummary } from '../../api/types';
import { CountBadge } from '../../components/CountBadge';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { ListSection } from '../../components/ListSection';
import { useExamTimeParts } from '../../hooks/useExamTimeParts';
import { useLocalAttempts } from '../../hooks/useLocalAttempts';
import { LocalAttemptCards } from './LocalAttemptCards';

/** Home's exams. An attempt on this phone takes priority, since `summary` may predate it. */
export function AvailableExamsCard({ summary }: { summary: StudentSummary }) {
  const { attempts } = useLocalAttempts();
  if (attempts.length > 0) return <LocalAttemptCards />;
  if (!summary.nextClosingExam) return null;
  const { title, closesAt } = summary.nextClosingExam;
  return <ExamCountCard examCount={summary.availableExamCount} title={title} closesAt={closesAt} />;
}

interface ExamCountCardProps {
  examCount: number;
  title: string;
  closesAt: string;
}

function ExamCountCard({ examCount, title, closesAt }: ExamCountCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { day, time, isToday } = useExamTimeParts(closesAt);

  return (
    <ListSection>
      <ListRow
        title={t('exams.home.available')}
        subtitle={t(isToday ? 'exams.home.closesToday' : 'exams.home.closes', { title, day, time })}
        leading={<IconTile icon="document-text" tone="warning" />}
        trailing={<CountBadge count={examCount} />}
        onPress={() => navigation.navigate('Tabs', { screen: 'Exams' }, { pop: true })}
      />
    </ListSection>
  );
}
