import { useTranslation } from 'react-i18next';
import { Switch } from 'react-native-paper';

import { NOTIFICATION_TYPES, type NotificationType } from '../../api/notifications/types';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { ListSection } from '../../components/ListSection';
import { useHasRegistrationFailed } from '../../hooks/useDeviceRegistration';
import { usePushPreferences } from '../../hooks/usePushPreferences';
import { useTheme } from '../../hooks/useTheme';
import { typeAppearance } from './notificationAppearance';

export function PushTypeSwitches() {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const { preferences, updatePreferences } = usePushPreferences();
  const hasRegistrationFailed = useHasRegistrationFailed();
  if (!preferences) return null;

  const { enabledTypes } = preferences;
  const setTypeEnabled = (changedType: NotificationType, isEnabled: boolean) =>
    updatePreferences({
      enabledTypes: NOTIFICATION_TYPES.filter((type) =>
        type === changedType ? isEnabled : enabledTypes.includes(type),
      ),
    });

  return (
    <>
      <ListSection>
        {NOTIFICATION_TYPES.map((type) => (
          <ListRow
            key={type}
            title={t(`notifications.types.${type}`)}
            leading={<IconTile {...typeAppearance[type]} size={32} />}
            hasControl
            trailing={
              <Switch
                aria-label={t(`notifications.types.${type}`)}
                value={enabledTypes.includes(type)}
                onValueChange={(isEnabled) => setTypeEnabled(type, isEnabled)}
                color={colors.primary}
                theme={{ dark: isDark }}
              />
            }
          />
        ))}
      </ListSection>
      {hasRegistrationFailed ? (
        <Banner icon="cloud-offline" message={t('notifications.registrationFailed')} />
      ) : (
        <AppText variant="label" color="textSecondary" align="center">
          {t('notifications.typesHint')}
        </AppText>
      )}
    </>
  );
}
