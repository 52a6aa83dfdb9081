import { useTranslation } from 'react-i18next';

import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { ListSection } from '../../components/ListSection';
import { sizes } from '../../config/spacing';
import { useSession } from '../../context/SessionContext';
import { useSelectedStudent } from '../../context/StudentsContext';
import { useFormat } from '../../hooks/useFormat';
import { StudentRow } from '../children/StudentRow';

export function AccountCard() {
  const { t } = useTranslation();
  const { role, phone } = useSession();
  const student = useSelectedStudent();
  const { formatPhone } = useFormat();

  return (
    <ListSection>
      {role === 'parent' ? (
        <ListRow
          title={t('login.roles.parent')}
          subtitle={phone && formatPhone(phone)}
          leading={<IconTile icon="person" size={sizes.touchTarget} isRound />}
        />
      ) : (
        <StudentRow student={student} />
      )}
    </ListSection>
  );
}
