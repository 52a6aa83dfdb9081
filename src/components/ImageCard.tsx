import type { PropsWithChildren, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { lightColors } from '../config/colors';
import { radii } from '../config/spacing';
import { Card } from './Card';
import { LightTheme } from './LightTheme';

interface ImageCardProps extends PropsWithChildren {
  /** The view to capture. It is opaque and square, since apps show transparent corners as black. */
  ref: Ref<View>;
}

/** A card whose content is saved or shared as an image. It is light in both themes. */
export function ImageCard({ ref, children }: ImageCardProps) {
  return (
    <LightTheme>
      <Card style={styles.card}>
        <View style={styles.clip}>
          <View ref={ref} collapsable={false} style={styles.image}>
            {children}
          </View>
        </View>
      </Card>
    </LightTheme>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  clip: { overflow: 'hidden', borderRadius: radii.card },
  image: { backgroundColor: lightColors.card },
});
