import { createContext, useContext } from 'react';
import { useColorScheme } from 'react-native';

import { darkColors, lightColors } from '../config/colors';

const lightTheme = { isDark: false, colors: lightColors };
const darkTheme = { isDark: true, colors: darkColors };

/** True below `LightTheme`. */
export const ForcedLightContext = createContext(false);

export function useTheme() {
  const colorScheme = useColorScheme();
  const isForcedLight = useContext(ForcedLightContext);
  return colorScheme === 'dark' && !isForcedLight ? darkTheme : lightTheme;
}
