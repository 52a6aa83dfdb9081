import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useEffect, useState, type Ref } from 'react';
import {
  AccessibilityInfo,
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type TextStyle,
} from 'react-native';

import { radii, sizes, spacing } from '../config/spacing';
import { getFontFamily, textVariants } from '../config/typography';
import { useLocale } from '../hooks/useLocale';
import { useTheme } from '../hooks/useTheme';
import { getTextDirection, hasArabicLetters } from '../utils/bidi';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  error?: string | null;
  hint?: string;
  prefix?: string;
  /** True for values such as phones and codes, which read left to right in both languages. */
  isLtr?: boolean;
  /** True inside a `Sheet`, which then moves above the keyboard. */
  isInSheet?: boolean;
  inputStyle?: StyleProp<TextStyle>;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  error,
  hint,
  prefix,
  isLtr = false,
  isInSheet = false,
  inputStyle,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const { colors } = useTheme();
  const locale = useLocale();
  const [isFocused, setIsFocused] = useState(false);
  const Input = isInSheet ? (BottomSheetTextInput as unknown as typeof TextInput) : TextInput;
  const displayedText = inputProps.value || inputProps.placeholder || '';
  const textDirection = displayedText ? getTextDirection(displayedText) : locale.direction;
  const direction = isLtr ? 'ltr' : textDirection;
  const validBorderColor = isFocused ? colors.primary : colors.border;

  useEffect(() => {
    if (error) AccessibilityInfo.announceForAccessibility(error);
  }, [error]);

  return (
    <View style={styles.field}>
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
      <View
        style={[
          styles.box,
          isLtr && locale.isRtl && styles.reversed,
          { backgroundColor: colors.card, borderColor: error ? colors.danger : validBorderColor },
        ]}
      >
        {prefix ? (
          <>
            <AppText weight="medium">{prefix}</AppText>
            <View style={[styles.divider, { backgroundColor: colors.border }]} />
          </>
        ) : null}
        <Input
          aria-label={label}
          placeholderTextColor={colors.textSecondary}
          selectionColor={colors.primary}
          maxFontSizeMultiplier={textVariants.body.maxScale}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            {
              color: colors.text,
              fontFamily: getFontFamily(
                hasArabicLetters(displayedText) ? 'arabic' : 'latin',
                'regular',
              ),
              // Unlike Text, TextInput does not mirror its alignment in a right-to-left layout.
              textAlign: direction === 'rtl' ? 'right' : 'left',
              writingDirection: direction,
            },
            inputStyle,
          ]}
        />
      </View>
      {error ? <FieldError message={error} /> : null}
      {hint && !error ? (
        <AppText variant="caption" color="textSecondary">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

function FieldError({ message }: { message: string }) {
  return (
    <View style={styles.error}>
      <Icon name="alert-circle" size={16} color="danger" />
      <AppText role="alert" variant="caption" color="danger" style={styles.errorText}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderRadius: radii.control,
  },
  reversed: { flexDirection: 'row-reverse' },
  divider: { width: 1, height: 24 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control - 2,
    fontSize: textVariants.body.fontSize,
    // The border of the box shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 140, paddingTop: spacing.md, paddingBottom: spacing.md },
  error: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  errorText: { flex: 1 },
});
