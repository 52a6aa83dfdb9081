import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../config/spacing';
import { useServices } from '../context/ServicesContext';
import { useFormat } from '../hooks/useFormat';
import { shiftMonth } from '../utils/dates';
import { Card } from './Card';
import { MonthCalendar } from './MonthCalendar';
import { Note } from './Note';
import { PeriodStepper } from './PeriodStepper';
import { Sheet } from './Sheet';

interface MonthPickerProps {
  month: string;
  onChange: (month: string) => void;
  maxMonth?: string;
}

export function MonthPicker({ month, onChange, maxMonth }: MonthPickerProps) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { formatMonth } = useFormat();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const hasNextMonth = maxMonth === undefined || month < maxMonth;

  const selectMonth = (selectedMonth: string) => {
    haptics.playSelection();
    setIsCalendarOpen(false);
    onChange(selectedMonth);
  };

  return (
    <>
      <PeriodStepper
        label={formatMonth(month)}
        labelHint={t('common.chooseMonth')}
        previousLabel={t('common.previousMonth')}
        nextLabel={t('common.nextMonth')}
        onPrevious={() => onChange(shiftMonth(month, -1))}
        onNext={hasNextMonth ? () => onChange(shiftMonth(month, 1)) : undefined}
        onLabelPress={() => setIsCalendarOpen(true)}
      />
      <Sheet
        isOpen={isCalendarOpen}
        onClose={() => setIsCalendarOpen(false)}
        title={t('common.chooseMonth')}
      >
        <Card style={styles.calendarCard}>
          <MonthCalendar month={month} maxMonth={maxMonth} onSelect={selectMonth} />
        </Card>
        <Note icon="information-circle-outline" text={t('common.chooseMonthHint')} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  calendarCard: { padding: spacing.xs, overflow: 'hidden' },
});
