import { useTranslation } from 'react-i18next';

import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { ListSection } from '../../components/ListSection';
import { sizes } from '../../config/spacing';
import { useSession } from '../../context/SessionContext';
import { useSelectedStudent } from '../../context/StudentsContext';
import { useFormat } from '../../hooks/useFormat';
import { useStudentLabels } from '../../hooks/useStudentLabels';
import { StudentAvatar } from '../children/StudentAvatar';

export function AccountCard() {
  const { t } = useTranslation();
  const { role, phone } = useSession();
  const student = useSelectedStudent();
  const { formatPhone } = useFormat();
  const { getTeacherLabel } = useStudentLabels();

  return (
    <ListSection>
      {role === 'parent' ? (
        <ListRow
          title={t('login.roles.parent')}
          subtitle={phone && formatPhone(phone)}
          leading={<IconTile icon="person" size={sizes.touchTarget} isRound />}
        />
      ) : (
        <ListRow
          title={student.fullName}
          subtitle={getTeacherLabel(student)}
          leading={<StudentAvatar student={student} />}
        />
      )}
    </ListSection>
  );
}
