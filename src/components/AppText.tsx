import { Children, type ReactNode } from 'react';
import { I18nManager, StyleSheet, Text, type TextProps } from 'react-native';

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
  type TextDirection,
} from '../utils/bidi';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ForegroundColor;
  weight?: FontWeight;
  /**
   * `script` is for a user's text in a column. One line sits at the layout's start edge, like the
   * text around it. Wrapped lines are aligned as their own script requires.
   */
  align?: 'start' | 'center' | 'script';
  /** Overrides the paragraph's direction, and so the edge that it starts at. */
  direction?: TextDirection;
  isStruckThrough?: boolean;
}

/** Text whose direction differs from its paragraph's is isolated, so it keeps its word order. */
export function AppText({
  variant = 'body',
  color = 'text',
  weight = textVariants[variant].weight,
  align = 'start',
  direction: directionOverride,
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
  const direction =
    directionOverride ?? (align === 'script' && text ? getTextDirection(text) : locale.direction);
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
          textAlign: align === 'center' ? 'center' : getStartAlignment(direction),
          writingDirection: direction,
        },
        align === 'script' && styles.contentWidth,
        isStruckThrough && styles.struckThrough,
        style,
      ]}
    >
      {text === null ? children : renderRuns(isolateText(text, direction), script, weight)}
    </Text>
  );
}

// iOS swaps `left` and `right` in a right-to-left layout. `auto` would ignore that layout.
function getStartAlignment(direction: TextDirection) {
  return (direction === 'rtl') === I18nManager.getConstants().isRTL ? 'left' : 'right';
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
  contentWidth: { maxWidth: '100%', alignSelf: 'flex-start' },
  struckThrough: { textDecorationLine: 'line-through' },
});
