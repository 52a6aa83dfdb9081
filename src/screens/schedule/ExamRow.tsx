import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { useSession } from '../../context/SessionContext';
import { useSelectedStudent } from '../../context/StudentsContext';
import { useFormat } from '../../hooks/useFormat';
import type { ScheduledExam } from './types';

export function ExamRow({ exam }: { exam: ScheduledExam }) {
  const { t } = useTranslation();
  const { formatDate, formatInstant, joinDetails } = useFormat();
  const { teacher } = useSelectedStudent();
  const navigation = useNavigation();
  const isStudent = useSession().role === 'student';
  const openingTime = t('common.dateTime', {
    date: formatDate(exam.date, 'weekdayDayMonth'),
    time: formatInstant(exam.opensAt, teacher.timeZone, 'time'),
  });

  return (
    <ListRow
      leading={<IconTile icon="flag" tone="warning" />}
      title={exam.title}
      subtitle={joinDetails([openingTime, t('common.minutes', { count: exam.durationMin })])}
      hasChevron={isStudent}
      onPress={isStudent ? () => navigation.navigate('Tabs', { screen: 'Exams' }) : undefined}
    />
  );
}
