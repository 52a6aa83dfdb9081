import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../components/AppText';
import { BrandMark } from '../../components/BrandMark';
import { HeroBackground } from '../../components/HeroBackground';
import { lightColors } from '../../config/colors';
import { radii, spacing } from '../../config/spacing';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';

/** How far the card below reaches into the hero. */
const CARD_OVERLAP = 36;
const MIN_TALL_WINDOW_HEIGHT = 700;

/** Hides the brand while the keyboard is open, which leaves room for the whole form. */
export function LoginHero() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isTallWindow = useWindowDimensions().height >= MIN_TALL_WINDOW_HEIGHT;
  const isKeyboardVisible = useIsKeyboardVisible();

  if (isKeyboardVisible) {
    return <HeroBackground style={[styles.hero, { paddingTop: insets.top + spacing.sm }]} />;
  }
  return (
    <HeroBackground
      style={[styles.hero, { paddingTop: insets.top + (isTallWindow ? 48 : spacing.xs) }]}
    >
      <View style={styles.mark}>
        <BrandMark size={isTallWindow ? 46 : 30} />
      </View>
      <AppText role="heading" variant="display" color="onHero" align="center">
        {t('common.appName')}
      </AppText>
      <AppText variant="caption" color="onHeroSecondary" align="center" style={styles.tagline}>
        {t('login.tagline')}
      </AppText>
    </HeroBackground>
  );
}

const styles = StyleSheet.create({
  hero: {
    alignItems: 'center',
    marginBottom: -CARD_OVERLAP,
    paddingHorizontal: spacing.lg,
    paddingBottom: CARD_OVERLAP,
    borderBottomStartRadius: radii.sheet,
    borderBottomEndRadius: radii.sheet,
  },
  mark: {
    padding: 15,
    marginBottom: spacing.xs,
    borderRadius: radii.hero,
    backgroundColor: lightColors.card,
  },
  tagline: { marginBottom: spacing.xxl },
});
