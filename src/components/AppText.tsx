import { Children, type ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { getForegroundColor, type ForegroundColor } from '../config/colors';
import {
  getFontFamily,
  lineHeightRatios,
  textVariants,
  type FontWeight,
  type Script,
  type TextVariant,
} from '../config/typography';
import { useLocale } from '../hooks/useLocale';
import { useTheme } from '../hooks/useTheme';
import {
  getTextDirection,
  hasArabicLetters,
  hasLatinLetters,
  isolateText,
  splitArabicRuns,
} from '../utils/bidi';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ForegroundColor;
  weight?: FontWeight;
  align?: 'start' | 'center';
  isStruckThrough?: boolean;
}

/**
 * The paragraph has the layout's direction, which aligns it to the start edge. Text of the other
 * direction is isolated inside that paragraph, so it keeps its own word order.
 */
export function AppText({
  variant = 'body',
  color = 'text',
  weight = textVariants[variant].weight,
  align = 'start',
  isStruckThrough = false,
  style,
  children,
  ...textProps
}: AppTextProps) {
  const { colors } = useTheme();
  const locale = useLocale();
  const { fontSize, maxScale } = textVariants[variant];
  const text = getPlainText(children);
  const script = getScript(text ?? '') ?? locale.script;
  const lineHeightRatio = lineHeightRatios[hasArabicLetters(text ?? '') ? 'arabic' : locale.script];

  return (
    <Text
      maxFontSizeMultiplier={maxScale}
      {...textProps}
      style={[
        {
          color: getForegroundColor(colors, color),
          fontFamily: getFontFamily(script, weight),
          fontSize,
          lineHeight: Math.round(fontSize * lineHeightRatio),
          writingDirection: locale.direction,
        },
        align === 'center' && styles.centered,
        isStruckThrough && styles.struckThrough,
        style,
      ]}
    >
      {text === null ? children : renderRuns(isolateText(text, locale.direction), script, weight)}
    </Text>
  );
}

function getPlainText(children: ReactNode): string | null {
  const nodes = Children.toArray(children);
  return nodes.some((node) => typeof node === 'object') ? null : nodes.join('');
}

function getScript(text: string): Script | null {
  if (getTextDirection(text) === 'rtl') return 'arabic';
  return hasLatinLetters(text) ? 'latin' : null;
}

// The Arabic font has Latin glyphs, but the Latin font has no Arabic glyphs.
function renderRuns(text: string, script: Script, weight: FontWeight): ReactNode {
  if (script === 'arabic' || !hasArabicLetters(text)) return text;
  return splitArabicRuns(text).map((run, index) =>
    index % 2 === 0 ? (
      run
    ) : (
      <Text key={index} style={{ fontFamily: getFontFamily('arabic', weight) }}>
        {run}
      </Text>
    ),
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  struckThrough: { textDecorationLine: 'line-through' },
});
