import { StatusBar } from 'expo-status-bar';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { TextButton } from '../../components/TextButton';
import { radii, spacing } from '../../config/spacing';
import { useServices } from '../../context/ServicesContext';
import type { SignOutNotice } from '../../context/sessionReducer';
import { useChangeLanguage } from '../../hooks/useChangeLanguage';
import { useLocale } from '../../hooks/useLocale';
import type { Credentials } from '../../hooks/useSignIn';
import { useTheme } from '../../hooks/useTheme';
import { LoginForm } from './LoginForm';
import { LoginHero } from './LoginHero';

export function LoginScreen({ notice }: { notice?: SignOutNotice }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { dialogs } = useServices();
  const changeLanguage = useChangeLanguage();
  const otherLanguage = useLocale().language === 'ar' ? 'en' : 'ar';
  const form = useForm<Credentials>({ defaultValues: { role: 'parent', phone: '', code: '' } });

  // Changing the language reloads the app, which empties the form.
  const switchLanguage = async () => {
    const isFormEmpty = form.getValues(['phone', 'code']).every((value) => value === '');
    const isConfirmed =
      isFormEmpty ||
      (await dialogs.confirm({
        title: t('login.switchLanguageTitle'),
        message: t('login.switchLanguageMessage'),
        confirmLabel: t('login.switchLanguage'),
        cancelLabel: t('common.cancel'),
      }));
    if (isConfirmed) await changeLanguage(otherLanguage);
  };

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, { backgroundColor: colors.background }]}
    >
      <StatusBar style="light" />
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.page, { paddingBottom: insets.bottom + spacing.sm }]}
      >
        <LoginHero />
        <View style={styles.content}>
          <Card style={styles.card}>
            {notice && !form.formState.isSubmitted && <Banner message={t(`errors.${notice}`)} />}
            <LoginForm form={form} />
          </Card>
          <AppText variant="caption" color="textSecondary" align="center">
            {t('login.help')}
          </AppText>
        </View>
        <TextButton
          icon="language"
          label={t(`settings.languages.${otherLanguage}`)}
          onPress={switchLanguage}
        />
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  page: { flexGrow: 1 },
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg },
  card: { gap: spacing.lg, padding: spacing.xl, borderRadius: radii.hero },
});
