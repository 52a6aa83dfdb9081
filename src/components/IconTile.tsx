import { StyleSheet, View } from 'react-native';

import { getToneColors, type Tone } from '../config/colors';
import { radii } from '../config/spacing';
import { useTheme } from '../hooks/useTheme';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  isRound?: boolean;
}

export function IconTile({ icon, tone = 'primary', size = 40, isRound = false }: IconTileProps) {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius: isRound ? radii.pill : Math.min(radii.tile, size / 3),
          backgroundColor: getToneColors(colors, tone).background,
        },
      ]}
    >
      <Icon name={icon} size={Math.round(size / 2)} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
