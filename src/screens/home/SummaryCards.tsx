import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import type { StudentSummary } from '../../api/types';
import { spacing } from '../../config/spacing';
import { useSession } from '../../context/SessionContext';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import type { RootStackParamList } from '../../navigation/types';
import { getMonth } from '../../utils/dates';
import { AttendanceHero } from './AttendanceHero';
import { BalanceCard } from './BalanceCard';
import { LatestGradeCard } from './LatestGradeCard';
import { NextClassCard } from './NextClassCard';
import { useToday } from './useToday';

/** The length of `99999.99`. A longer amount does not fit a half-width card. */
const MAX_HALF_WIDTH_AMOUNT_LENGTH = 8;

interface SummaryCardsProps {
  summary: StudentSummary;
  fetchedAt: number;
}

export function SummaryCards({ summary, fetchedAt }: SummaryCardsProps) {
  const navigation = useNavigation();
  const { role } = useSession();
  const isLargeText = useIsLargeText();
  const today = useToday(summary.today, fetchedAt);
  const { month, latestGrade, balance, nextClass } = summary;
  const amountLength = Math.max(balance.remaining.length, balance.credit.length);
  const isSideBySide = !isLargeText && amountLength <= MAX_HALF_WIDTH_AMOUNT_LENGTH;

  // A student has no tab for attendance, grades or fees. The monthly report shows all three.
  const openRecords = (parentTab: RootStackParamList['Tabs'], reportMonth = month) =>
    navigation.navigate(
      'Tabs',
      role === 'parent' ? parentTab : { screen: 'Report', params: { month: reportMonth } },
    );

  return (
    <>
      <AttendanceHero
        summary={summary}
        today={today}
        onPress={() => openRecords({ screen: 'Attendance', params: { month } })}
      />
      <View style={[styles.figures, isSideBySide && styles.sideBySide]}>
        <View style={isSideBySide && styles.halfWidth}>
          <LatestGradeCard
            grade={latestGrade}
            onPress={() =>
              openRecords(
                { screen: 'Grades', params: { kind: latestGrade?.kind } },
                getMonth(latestGrade?.date ?? today),
              )
            }
          />
        </View>
        <View style={isSideBySide && styles.halfWidth}>
          <BalanceCard
            balance={balance}
            onPress={() => openRecords({ screen: 'Fees', params: { month } })}
          />
        </View>
      </View>
      <NextClassCard
        nextClass={nextClass}
        today={today}
        onPress={() =>
          navigation.navigate('Tabs', {
            screen: 'Schedule',
            params: { date: nextClass?.date ?? today },
          })
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  figures: { gap: spacing.md },
  sideBySide: { flexDirection: 'row' },
  halfWidth: { flex: 1 },
});
