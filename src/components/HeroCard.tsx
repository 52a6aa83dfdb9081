import { StyleSheet } from 'react-native';

import { radii, spacing } from '../config/spacing';
import { Card, type CardProps } from './Card';
import { HeroBackground } from './HeroBackground';

export function HeroCard({ style, children, ...cardProps }: CardProps) {
  return (
    <Card {...cardProps} style={styles.card}>
      <HeroBackground style={[styles.content, style]}>{children}</HeroBackground>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, borderRadius: radii.hero },
  content: { padding: spacing.lg, borderRadius: radii.hero },
});
