import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { useSelectedStudent } from '../../context/StudentsContext';
import { useFormat } from '../../hooks/useFormat';
import { useTeacherContact } from '../../hooks/useTeacherContact';
import type { ScheduledClass } from './types';

/** Opens WhatsApp with a message that names the student and the class. The app records nothing. */
export function AbsenceAction({ scheduledClass }: { scheduledClass: ScheduledClass }) {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormat();
  const { fullName, teacher } = useSelectedStudent();
  const { hasNumber, openWhatsApp } = useTeacherContact(teacher);
  const message = t('schedule.absenceMessage', {
    student: fullName,
    subject: teacher.subject,
    date: formatDate(scheduledClass.date, 'full'),
    time: formatTime(scheduledClass.startTime),
  });

  return (
    <>
      <AppText variant="caption" color="textSecondary" align="center">
        {hasNumber ? t('schedule.absenceExplanation') : t('contact.noNumber')}
      </AppText>
      <Button
        label={t('schedule.reportAbsence')}
        variant="whatsApp"
        icon="logo-whatsapp"
        isDisabled={!hasNumber}
        onPress={() => openWhatsApp(message)}
      />
    </>
  );
}
