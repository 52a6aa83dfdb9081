import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../components/AppText';
import { BrandMark } from '../../components/BrandMark';
import { HeroBackground } from '../../components/HeroBackground';
import { lightColors } from '../../config/colors';
import { radii, spacing } from '../../config/spacing';

/** How far the card below reaches into the hero. */
const CARD_OVERLAP = 36;
const MIN_TALL_WINDOW_HEIGHT = 700;

export function LoginHero() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isTallWindow = useWindowDimensions().height >= MIN_TALL_WINDOW_HEIGHT;

  return (
    <HeroBackground
      style={[styles.hero, { paddingTop: insets.top + (isTallWindow ? 48 : spacing.md) }]}
    >
      <View style={styles.mark}>
        <BrandMark size={46} />
      </View>
      <AppText role="heading" variant="display" color="onHero" align="center">
        {t('common.appName')}
      </AppText>
      <AppText variant="caption" color="onHeroSecondary" align="center">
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
    paddingBottom: CARD_OVERLAP + spacing.xxl,
    borderBottomStartRadius: radii.sheet,
    borderBottomEndRadius: radii.sheet,
  },
  mark: {
    padding: 15,
    marginBottom: spacing.xs,
    borderRadius: radii.hero,
    backgroundColor: lightColors.card,
  },
});
