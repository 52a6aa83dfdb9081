import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons';
import { endOfMonth } from 'date-fns/endOfMonth';
import { parseISO } from 'date-fns/parseISO';
import { useMemo } from 'react';
import { View } from 'react-native';
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  PaperProvider,
  type ProviderProps,
} from 'react-native-paper';
import { ar, Calendar, enGB, registerTranslation } from 'react-native-paper-dates';

import { getFontFamily } from '../config/typography';
import { useLocale } from '../hooks/useLocale';
import { useTheme } from '../hooks/useTheme';
import { getMonth, toIsoDate } from '../utils/dates';

// The calendar takes only month and weekday names from Intl, so its digits are always Western.
registerTranslation('en', enGB);
registerTranslation('ar', ar);

const YEAR_RANGE = 5;
/** The calendar fills its parent. This height fits its header and a month of six weeks. */
const CALENDAR_HEIGHT = 424;

const IONICONS_BY_PAPER_NAME: Record<string, IoniconsIconName> = {
  'chevron-left': 'chevron-back',
  'chevron-right': 'chevron-forward',
  'menu-down': 'chevron-down',
  'menu-up': 'chevron-up',
};

// Paper's default icon font would add 1.3 MB to the app.
const paperSettings: ProviderProps['settings'] = {
  icon: ({ name, color }) => (
    <Ionicons
      aria-hidden
      name={IONICONS_BY_PAPER_NAME[name] ?? 'ellipse'}
      size={20}
      color={color}
    />
  ),
};

interface MonthCalendarProps {
  month: string;
  maxMonth?: string;
  onSelect: (month: string) => void;
}

/** A day calendar in which the pressed day selects its month. */
export function MonthCalendar({ month, maxMonth, onSelect }: MonthCalendarProps) {
  const { language } = useLocale();
  const paperTheme = usePaperTheme();
  const firstDay = parseISO(month);
  const lastSelectableDay = maxMonth ? endOfMonth(parseISO(maxMonth)) : undefined;

  return (
    // The calendar mirrors neither its arrows nor its scroll offsets in a right-to-left layout.
    <View style={{ height: CALENDAR_HEIGHT, direction: 'ltr' }}>
      <PaperProvider theme={paperTheme} settings={paperSettings}>
        <Calendar
          mode="single"
          locale={language}
          date={firstDay}
          validRange={{ endDate: lastSelectableDay }}
          startYear={firstDay.getFullYear() - YEAR_RANGE}
          endYear={lastSelectableDay?.getFullYear() ?? firstDay.getFullYear() + YEAR_RANGE}
          onChange={({ date }) => date && onSelect(getMonth(toIsoDate(date)))}
        />
      </PaperProvider>
    </View>
  );
}

function usePaperTheme() {
  const { colors, isDark } = useTheme();
  const { script } = useLocale();
  return useMemo(() => {
    const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
    const font = { fontFamily: getFontFamily(script, 'medium'), letterSpacing: 0, fontSize: 15 };
    return {
      ...baseTheme,
      fonts: configureFonts({ config: { ...font, fontWeight: 'normal', lineHeight: 22 } }),
      colors: {
        ...baseTheme.colors,
        primary: colors.primary,
        onPrimary: colors.onPrimary,
        primaryContainer: colors.primaryTint,
        onPrimaryContainer: colors.primary,
        surface: colors.card,
        onSurface: colors.text,
        onSurfaceVariant: colors.text,
        elevation: { ...baseTheme.colors.elevation, level3: colors.card },
      },
    };
  }, [colors, isDark, script]);
}
