import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../config/spacing';
import { AppText } from './AppText';
import { BrandMark } from './BrandMark';

export function BrandSignature() {
  const { t } = useTranslation();
  return (
    <View style={styles.signature}>
      <BrandMark size={20} />
      <AppText weight="medium" color="primary">
        {t('common.appName')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  signature: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
});
