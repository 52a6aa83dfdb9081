import { type NavigationProp, useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { getScheduleQuery } from '../../api/studentQueries';
import { Button } from '../../components/Button';
import { PeriodStepper } from '../../components/PeriodStepper';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { TextButton } from '../../components/TextButton';
import { useSelectedStudent } from '../../context/StudentsContext';
import { useCalendarSubscription } from '../../hooks/useCalendarSubscription';
import { useFormat } from '../../hooks/useFormat';
import { useStudentQuery } from '../../hooks/useStudentQuery';
import type { AppRoute, TabParamList } from '../../navigation/types';
import { DAYS_PER_WEEK, getWeekStart, shiftDate } from '../../utils/dates';
import { StudentTabHeader } from '../children/StudentTabHeader';
import { ScheduleSkeleton } from './ScheduleSkeleton';
import { ScheduleWeek } from './ScheduleWeek';

export function ScheduleScreen() {
  const { t } = useTranslation();
  const { formatDateRange } = useFormat();
  const navigation = useNavigation<NavigationProp<TabParamList, 'Schedule'>>();
  const { params } = useRoute<AppRoute<'Schedule'>>();
  const student = useSelectedStudent();
  const weekStart = getWeekStart(params?.date ?? student.today);
  const query = useStudentQuery(getScheduleQuery, { weekStart });
  const calendarSubscription = useCalendarSubscription();

  return (
    <Screen header={<StudentTabHeader title={t('schedule.title')} />} onRefresh={query.refetch}>
      <PeriodStepper
        label={formatDateRange(weekStart, shiftDate(weekStart, DAYS_PER_WEEK - 1))}
        previousLabel={t('schedule.previousWeek')}
        nextLabel={t('schedule.nextWeek')}
        onPrevious={() => navigation.setParams({ date: shiftDate(weekStart, -DAYS_PER_WEEK) })}
        onNext={() => navigation.setParams({ date: shiftDate(weekStart, DAYS_PER_WEEK) })}
      />
      {weekStart !== getWeekStart(student.today) && (
        <TextButton
          label={t('schedule.thisWeek')}
          icon="today-outline"
          onPress={() => navigation.setParams({ date: undefined })}
        />
      )}
      <QueryState
        query={query}
        skeleton={<ScheduleSkeleton />}
        offlineMessage={t('schedule.weekNotCached')}
      >
        {(schedule) => (
          <>
            <ScheduleWeek key={`${student.id}/${weekStart}`} schedule={schedule} />
            <Button
              label={t('schedule.addToCalendar')}
              variant="secondary"
              icon="calendar-outline"
              isLoading={calendarSubscription.isPending}
              onPress={() => calendarSubscription.mutate(student.id)}
            />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
