import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../config/spacing';
import { AppText } from './AppText';
import { HeaderBar } from './HeaderBar';
import { IconButton } from './IconButton';

interface StackHeaderProps {
  title: string;
  /** Replaces the back button. */
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function StackHeader({ title, leading = <BackButton />, trailing }: StackHeaderProps) {
  return (
    <HeaderBar>
      <View style={[styles.side, styles.leadingSide]}>
        <View style={styles.leading}>{leading}</View>
      </View>
      <AppText
        role="heading"
        variant="heading"
        align="center"
        numberOfLines={2}
        maxFontSizeMultiplier={1.4}
        style={styles.title}
      >
        {title}
      </AppText>
      <View style={[styles.side, styles.trailingSide]}>{trailing}</View>
    </HeaderBar>
  );
}

function BackButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="chevron-back"
      variant="plain"
      color="primary"
      accessibilityLabel={t('common.back')}
      onPress={() => navigation.goBack()}
    />
  );
}

const styles = StyleSheet.create({
  side: { flex: 1, minWidth: sizes.touchTarget },
  leadingSide: { alignItems: 'flex-start' },
  trailingSide: { alignItems: 'flex-end' },
  // Aligns the icon, rather than its larger touch target, with the content below.
  leading: { marginStart: -spacing.md },
  title: { maxWidth: '48%' },
});
