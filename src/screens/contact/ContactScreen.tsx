import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { ListSection } from '../../components/ListSection';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { useSelectedStudent } from '../../context/StudentsContext';
import { useLinkedStudentsQuery } from '../../hooks/useLinkedStudentsQuery';
import { useTeacherContact } from '../../hooks/useTeacherContact';
import { TeacherCard } from './TeacherCard';

export function ContactScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const student = useSelectedStudent();
  const { refetch } = useLinkedStudentsQuery();
  const { hasNumber, callTeacher, openWhatsApp } = useTeacherContact(student.teacher);

  return (
    <Screen header={<StackHeader title={t('contact.title')} />} onRefresh={refetch}>
      <TeacherCard student={student} />
      {!hasNumber && <Banner message={t('contact.noNumber')} />}
      <Button
        label={t('contact.whatsApp')}
        variant="whatsApp"
        icon="logo-whatsapp"
        isDisabled={!hasNumber}
        onPress={openWhatsApp}
      />
      <Button
        label={t('contact.call')}
        variant="secondary"
        icon="call"
        isDisabled={!hasNumber}
        onPress={callTeacher}
      />
      {hasNumber && (
        <ListSection>
          <ListRow
            leading={<IconTile icon="calendar" />}
            title={t('contact.absenceTitle')}
            subtitle={t('contact.absenceHint')}
            hasChevron
            onPress={() =>
              navigation.navigate('Tabs', { screen: 'Schedule', params: {} }, { pop: true })
            }
          />
        </ListSection>
      )}
    </Screen>
  );
}
