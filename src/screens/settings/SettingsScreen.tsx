import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { SegmentedControl } from '../../components/SegmentedControl';
import { StackHeader } from '../../components/StackHeader';
import { spacing } from '../../config/spacing';
import { useChangeLanguage } from '../../hooks/useChangeLanguage';
import { useConfirmSignOut } from '../../hooks/useConfirmSignOut';
import { useLocale } from '../../hooks/useLocale';
import { LANGUAGES } from '../../i18n';
import { NotificationSettings } from '../notifications/NotificationSettings';
import { AccountCard } from './AccountCard';

export function SettingsScreen() {
  const { t } = useTranslation();
  const { language } = useLocale();
  const changeLanguage = useChangeLanguage();
  const confirmSignOut = useConfirmSignOut();

  return (
    <Screen header={<StackHeader title={t('settings.title')} />}>
      <AccountCard />
      <View>
        <SectionTitle title={t('settings.language')} />
        <SegmentedControl
          options={LANGUAGES.map((value) => ({ value, label: t(`settings.languages.${value}`) }))}
          value={language}
          onChange={changeLanguage}
        />
      </View>
      <NotificationSettings />
      <Button
        variant="danger"
        icon="log-out-outline"
        label={t('settings.signOut')}
        onPress={confirmSignOut}
        style={styles.signOut}
      />
      <AppText variant="label" color="textSecondary" align="center">
        {t('settings.version', { version: Constants.expoConfig?.version })}
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  signOut: { marginTop: spacing.md },
});
