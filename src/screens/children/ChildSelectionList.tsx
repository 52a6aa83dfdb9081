import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '../../components/Chip';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { ListSection } from '../../components/ListSection';
import { sizes } from '../../config/spacing';
import { useServices } from '../../context/ServicesContext';
import { useSessionActions } from '../../context/SessionContext';
import { useLinkedStudents } from '../../context/StudentsContext';
import { useUnreadCounts } from '../../hooks/useUnreadCounts';
import { StudentRow } from './StudentRow';

interface ChildSelectionListProps {
  selectedStudentId: string | null;
  onSelect: () => void;
}

export function ChildSelectionList({ selectedStudentId, onSelect }: ChildSelectionListProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { haptics } = useServices();
  const students = useLinkedStudents();
  const unreadCounts = useUnreadCounts();
  const { selectStudent, selectFamily } = useSessionActions();

  const chooseStudent = (studentId: string) => {
    haptics.playSelection();
    selectStudent(studentId);
    onSelect();
  };
  const chooseFamily = () => {
    haptics.playSelection();
    selectFamily();
    onSelect();
    navigation.navigate('Tabs', { screen: 'Home' });
  };

  return (
    <ListSection>
      {students.length > 1 && (
        <ListRow
          title={t('family.title')}
          subtitle={t('children.familySubtitle')}
          leading={<IconTile icon="people" size={sizes.touchTarget} isRound />}
          trailing={<RowStatus isSelected={selectedStudentId === null} />}
          accessibilityState={{ selected: selectedStudentId === null }}
          onPress={chooseFamily}
          testID="family-option"
        />
      )}
      {students.map((student) => (
        <StudentRow
          key={student.id}
          student={student}
          trailing={
            <RowStatus
              isSelected={student.id === selectedStudentId}
              unreadCount={unreadCounts[student.id]}
            />
          }
          accessibilityState={{ selected: student.id === selectedStudentId }}
          onPress={() => chooseStudent(student.id)}
          testID="child-option"
        />
      ))}
    </ListSection>
  );
}

function RowStatus({ isSelected, unreadCount = 0 }: { isSelected: boolean; unreadCount?: number }) {
  const { t } = useTranslation();
  if (isSelected) {
    return (
      <View testID="selected-mark">
        <Icon name="checkmark-circle" size={24} color="primary" />
      </View>
    );
  }
  return unreadCount > 0 && <Chip label={t('children.unreadCount', { count: unreadCount })} />;
}
