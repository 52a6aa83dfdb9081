import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { FamilyOverview, LinkedStudent } from '../../api/types';
import { AttendanceChip } from '../../components/AttendanceChip';
import { Chip } from '../../components/Chip';
import { ListRow } from '../../components/ListRow';
import { RowLabel } from '../../components/RowLabel';
import { spacing } from '../../config/spacing';
import { useSessionActions } from '../../context/SessionContext';
import { useLinkedStudents } from '../../context/StudentsContext';
import { useFormat } from '../../hooks/useFormat';
import { useStudentLabels } from '../../hooks/useStudentLabels';

type FamilyClass = FamilyOverview['classes'][number];

interface FamilyClassRowProps {
  student: LinkedStudent;
  familyClass: FamilyClass;
}

export function FamilyClassRow({ student, familyClass }: FamilyClassRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { selectStudent } = useSessionActions();
  const { getShortLabel } = useStudentLabels();
  const { formatList, formatTime, formatTimeParts } = useFormat();
  const { clock, period } = formatTimeParts(familyClass.startTime);
  const isCancelled = familyClass.status === 'cancelled';
  const overlappingSubjects = useLinkedStudents()
    .filter(({ id }) => familyClass.overlappingStudentIds.includes(id))
    .map(({ teacher }) => teacher.subject);

  const openSchedule = () => {
    selectStudent(student.id);
    navigation.navigate('Tabs', { screen: 'Schedule', params: { date: familyClass.date } });
  };

  return (
    <ListRow
      title={getShortLabel(student)}
      subtitle={
        isCancelled
          ? familyClass.reason
          : t('family.until', { time: formatTime(familyClass.endTime) })
      }
      isStruckThrough={isCancelled}
      leading={
        <View style={styles.time}>
          <RowLabel top={clock} bottom={period} emphasis="top" />
        </View>
      }
      trailing={<ClassStatusChip familyClass={familyClass} />}
      onPress={openSchedule}
      testID="family-class"
    >
      {overlappingSubjects.length > 0 && (
        <View style={styles.overlap}>
          <Chip
            tone="warning"
            icon="warning"
            label={t('family.overlaps', { subjects: formatList(overlappingSubjects) })}
          />
        </View>
      )}
    </ListRow>
  );
}

function ClassStatusChip({ familyClass }: { familyClass: FamilyClass }) {
  const { t } = useTranslation();
  const { status, attendanceStatus } = familyClass;
  if (status === 'cancelled') return <Chip tone="danger" label={t('family.cancelled')} />;
  if (attendanceStatus) return <AttendanceChip status={attendanceStatus} />;
  return status === 'makeup' && <Chip tone="success" label={t('family.makeup')} />;
}

const styles = StyleSheet.create({
  time: { minWidth: 48 },
  overlap: { marginTop: spacing.xs },
});
