import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { ListSection } from '../../components/ListSection';
import { useSelectedStudent } from '../../context/StudentsContext';
import { getClassKey } from './classes';
import { ClassRow } from './ClassRow';
import { ClassSheet } from './ClassSheet';
import { ExamRow } from './ExamRow';
import type { ScheduledClass, WeekSchedule } from './types';
import { WeekGrid } from './WeekGrid';

export function ScheduleWeek({ schedule }: { schedule: WeekSchedule }) {
  const { t } = useTranslation();
  const { today } = useSelectedStudent();
  // The state holds a key, not a class, so that an open sheet shows a live cancellation.
  const [sheet, setSheet] = useState({ classKey: '', isOpen: false });
  const { classes, exams } = schedule;
  const selectedClass = classes.find((item) => getClassKey(item) === sheet.classKey);

  function openClass(scheduledClass: ScheduledClass): void {
    setSheet({ classKey: getClassKey(scheduledClass), isOpen: true });
  }

  function renderClassRow(scheduledClass: ScheduledClass) {
    return (
      <ClassRow
        key={getClassKey(scheduledClass)}
        scheduledClass={scheduledClass}
        onPress={() => openClass(scheduledClass)}
      />
    );
  }

  if (classes.length === 0 && exams.length === 0) {
    return (
      <EmptyState
        icon="calendar-outline"
        title={t('schedule.emptyTitle')}
        message={t('schedule.emptyMessage')}
      />
    );
  }

  return (
    <>
      <WeekGrid schedule={schedule} today={today} onClassPress={openClass} />
      <ListSection title={t('schedule.changes')}>
        {classes.filter(({ status }) => status !== 'scheduled').map(renderClassRow)}
      </ListSection>
      <ListSection title={t('schedule.exams')}>
        {exams.map((exam) => (
          <ExamRow key={exam.id} exam={exam} />
        ))}
      </ListSection>
      <ListSection title={t('schedule.classes')}>
        {classes.filter(({ status }) => status === 'scheduled').map(renderClassRow)}
      </ListSection>
      {selectedClass && (
        <ClassSheet
          scheduledClass={selectedClass}
          isOpen={sheet.isOpen}
          onClose={() => setSheet({ ...sheet, isOpen: false })}
        />
      )}
    </>
  );
}
