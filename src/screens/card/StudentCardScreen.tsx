import { useTranslation } from 'react-i18next';

import { Note } from '../../components/Note';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';
import { useSelectedStudent } from '../../context/StudentsContext';
import { useLinkedStudentsQuery } from '../../hooks/useLinkedStudentsQuery';
import { useRaisedBrightness } from '../../hooks/useRaisedBrightness';
import { StudentCard } from './StudentCard';

/** Needs no request: the student list, cached at sign-in, holds all that the card shows. */
export function StudentCardScreen() {
  const { t } = useTranslation();
  const student = useSelectedStudent();
  const { refetch } = useLinkedStudentsQuery();
  useRaisedBrightness();

  return (
    <Screen header={<TabHeader title={t('card.title')} />} onRefresh={refetch}>
      {student.attendanceCode !== null && (
        <StudentCard student={student} attendanceCode={student.attendanceCode} />
      )}
      <Note icon="cloud-offline-outline" text={t('card.worksOffline')} />
    </Screen>
  );
}
