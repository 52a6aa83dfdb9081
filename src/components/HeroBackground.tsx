import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { heroColors } from '../config/colors';
import { radii } from '../config/spacing';
import { useLocale } from '../hooks/useLocale';

interface HeroBackgroundProps extends PropsWithChildren {
  style?: StyleProp<ViewStyle>;
}

export function HeroBackground({ style, children }: HeroBackgroundProps) {
  const { isRtl } = useLocale();
  return (
    <View style={[styles.container, style]}>
      <LinearGradient
        colors={heroColors.gradient}
        start={{ x: isRtl ? 1 : 0, y: 0 }}
        end={{ x: isRtl ? 0 : 1, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.disc} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden' },
  disc: {
    position: 'absolute',
    top: -80,
    end: -60,
    width: 190,
    height: 190,
    borderRadius: radii.pill,
    backgroundColor: heroColors.decoration,
  },
});
