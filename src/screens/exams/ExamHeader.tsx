import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { HeaderBar } from '../../components/HeaderBar';
import { IconButton } from '../../components/IconButton';
import { spacing } from '../../config/spacing';
import { useServices } from '../../context/ServicesContext';
import { getTextDirection } from '../../utils/bidi';
import { ExamTimer } from './ExamTimer';

/** Unlike `StackHeader`, it gives the timer its full width and truncates the title instead. */
export function ExamHeader({ title, deadline }: { title: string; deadline: string }) {
  const { t } = useTranslation();
  const { dialogs } = useServices();
  const navigation = useNavigation();

  async function confirmLeaving(): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: t('exams.taking.leaveTitle'),
      message: t('exams.taking.leaveMessage'),
      confirmLabel: t('exams.taking.leaveConfirm'),
      cancelLabel: t('exams.taking.leaveCancel'),
    });
    // The deadline can pass while the dialog is open, and the result then replaces this screen.
    if (isConfirmed && navigation.isFocused()) navigation.goBack();
  }

  return (
    <HeaderBar>
      <View style={styles.leaveButton}>
        <IconButton
          icon="close"
          variant="plain"
          accessibilityLabel={t('exams.taking.leave')}
          onPress={confirmLeaving}
        />
      </View>
      <AppText
        weight="medium"
        align="center"
        numberOfLines={1}
        maxFontSizeMultiplier={1.4}
        direction={getTextDirection(title)}
        style={styles.title}
      >
        {title}
      </AppText>
      <ExamTimer deadline={deadline} />
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  // Aligns the icon, rather than its larger touch target, with the content below.
  leaveButton: { marginStart: -spacing.sm },
  title: { flex: 1 },
});
