import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { IconTile } from '../../components/IconTile';
import { Sheet } from '../../components/Sheet';
import { spacing } from '../../config/spacing';
import { useSession } from '../../context/SessionContext';
import { usePushPermission } from '../../hooks/usePushPermission';
import { usePushPreferences } from '../../hooks/usePushPreferences';

/** iOS shows its prompt only once, so this gives the reason first, once for each sign-in. */
export function PushPermissionSheet() {
  const { t } = useTranslation();
  const { role } = useSession();
  const { status, requestPermission } = usePushPermission();
  const { preferences, updatePreferences } = usePushPreferences();

  const dismissPrompt = () => updatePreferences({ isPromptDismissed: true });
  const acceptPrompt = () => {
    dismissPrompt();
    void requestPermission();
  };

  return (
    <Sheet
      isOpen={status === 'undetermined' && preferences?.isPromptDismissed === false}
      onClose={dismissPrompt}
    >
      <View style={styles.introduction}>
        <IconTile icon="notifications" size={80} isRound />
        <AppText role="heading" variant="title" align="center">
          {t('notifications.prompt.title')}
        </AppText>
        <AppText color="textSecondary" align="center">
          {t(`notifications.prompt.reason.${role}`)}
        </AppText>
      </View>
      <Button label={t('notifications.prompt.accept')} onPress={acceptPrompt} />
      <Button variant="plain" label={t('notifications.prompt.dismiss')} onPress={dismissPrompt} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: 'center', gap: spacing.md, padding: spacing.md },
});
