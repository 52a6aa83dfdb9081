import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, Line, LinearGradient, Path, Stop } from 'react-native-svg';

import type { TrendPoint } from '../../api/recordTypes';
import { AppText } from '../../components/AppText';
import { spacing } from '../../config/spacing';
import { useFormat } from '../../hooks/useFormat';
import { useLocale } from '../../hooks/useLocale';
import { useTheme } from '../../hooks/useTheme';

const HEIGHT = 108;
const PADDING = 9;
const MAX_MARKER_COUNT = 20;

/** Percentages in date order, in the reading direction. Renders nothing for fewer than two. */
export function TrendChart({ trend }: { trend: TrendPoint[] }) {
  const { t } = useTranslation();
  const { formatDate, formatPercentage } = useFormat();
  const [width, setWidth] = useState(0);
  const [first] = trend;
  const last = trend.at(-1);
  if (!first || !last || trend.length < 2) return null;

  const percentages = trend.map((point) => point.percentage);
  const lowest = Math.min(...percentages);
  const gridValues = lowest >= 50 ? [100, 75, 50] : [100, 50, 0];
  const summary = t('grades.chartSummary', {
    firstPercentage: formatPercentage(first.percentage),
    firstDate: formatDate(first.date),
    lastPercentage: formatPercentage(last.percentage),
    lastDate: formatDate(last.date),
    lowest: formatPercentage(lowest),
    highest: formatPercentage(Math.max(...percentages)),
  });

  return (
    <View accessible role="img" aria-label={summary} style={styles.chart}>
      <View style={styles.plotColumn}>
        <View style={styles.plot} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
          {width > 0 && <Plot percentages={percentages} gridValues={gridValues} width={width} />}
        </View>
        <View style={styles.dateAxis}>
          <AxisLabel text={formatDate(first.date)} />
          <AxisLabel text={formatDate(last.date)} />
        </View>
      </View>
      <View style={styles.valueAxis}>
        {gridValues.map((value) => (
          <AxisLabel key={value} text={formatPercentage(value)} />
        ))}
      </View>
    </View>
  );
}

function AxisLabel({ text }: { text: string }) {
  return (
    <AppText variant="label" weight="regular" color="textSecondary" maxFontSizeMultiplier={1.3}>
      {text}
    </AppText>
  );
}

interface PlotProps {
  percentages: number[];
  gridValues: number[];
  width: number;
}

function Plot({ percentages, gridValues, width }: PlotProps) {
  const { colors } = useTheme();
  const { isRtl } = useLocale();
  const axisMinimum = Math.min(...gridValues);
  const lastIndex = percentages.length - 1;

  const getX = (index: number) =>
    PADDING + ((isRtl ? lastIndex - index : index) / lastIndex) * (width - 2 * PADDING);
  const getY = (percentage: number) =>
    PADDING + ((100 - percentage) / (100 - axisMinimum)) * (HEIGHT - 2 * PADDING);

  const linePath = `M${percentages.map((value, index) => `${getX(index)} ${getY(value)}`).join('L')}`;
  const areaPath = `${linePath}V${getY(axisMinimum)}H${getX(0)}Z`;

  return (
    <Svg width={width} height={HEIGHT}>
      <Defs>
        <LinearGradient id="trendArea" x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={colors.primary} stopOpacity={0.22} />
          <Stop offset={1} stopColor={colors.primary} stopOpacity={0.02} />
        </LinearGradient>
      </Defs>
      {gridValues.map((value) => (
        <Line key={value} x2={width} y1={getY(value)} y2={getY(value)} stroke={colors.border} />
      ))}
      <Path d={areaPath} fill="url(#trendArea)" />
      <Path
        d={linePath}
        fill="none"
        stroke={colors.primary}
        strokeWidth={2.5}
        strokeLinejoin="round"
      />
      {percentages.map(
        (value, index) =>
          (index === lastIndex || percentages.length <= MAX_MARKER_COUNT) && (
            <Circle
              key={index}
              cx={getX(index)}
              cy={getY(value)}
              r={4}
              fill={index === lastIndex ? colors.primary : colors.card}
              stroke={colors.primary}
              strokeWidth={2}
            />
          ),
      )}
    </Svg>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: spacing.sm },
  plotColumn: { flex: 1 },
  plot: { height: HEIGHT },
  dateAxis: { flexDirection: 'row', justifyContent: 'space-between' },
  valueAxis: { height: HEIGHT, alignItems: 'flex-end', justifyContent: 'space-between' },
});
