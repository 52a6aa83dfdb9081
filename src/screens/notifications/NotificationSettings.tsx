import { useTranslation } from 'react-i18next';

import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { ListSection } from '../../components/ListSection';
import { useServices } from '../../context/ServicesContext';
import { usePushPermission } from '../../hooks/usePushPermission';
import { PushTypeSwitches } from './PushTypeSwitches';

export function NotificationSettings() {
  const { t } = useTranslation();
  const { links } = useServices();
  const { status, requestPermission } = usePushPermission();
  if (!status) return null;

  const isGranted = status === 'granted';
  return (
    <>
      <ListSection title={t('notifications.title')}>
        <ListRow
          title={t(`notifications.status.${status}.title`)}
          subtitle={t(`notifications.status.${status}.hint`)}
          leading={
            <IconTile
              icon={isGranted ? 'notifications' : 'notifications-off'}
              tone={isGranted ? 'primary' : 'warning'}
            />
          }
          hasChevron
          // iOS Settings has no notification entry for an app that has never asked.
          onPress={status === 'undetermined' ? requestPermission : links.openSettings}
        />
      </ListSection>
      {isGranted && <PushTypeSwitches />}
    </>
  );
}
