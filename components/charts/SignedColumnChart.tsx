import { useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';

import { useThemeColors } from '@/hooks/useThemeColors';
import { buildChartScale } from '@/utils/chartScale';

import { AppText } from '../ui/AppText';

const PLOT_HEIGHT = 120;
const PLOT_PADDING = 8;
const LABEL_WIDTH = 46;
const LABEL_HEIGHT = 16;
const MIN_COLUMN_HEIGHT = 3;
const COLUMN_WIDTH_RATIO = 0.64;

export interface ChartColumn {
  /** A negative value is drawn below the zero line, in red. */
  value: number;
  /** Shown below the column. Omit it where neighbouring labels would overlap. */
  label?: string;
  /** The text alternative, such as `Apr 7, ¥210,300`. */
  description: string;
}

interface SignedColumnChartProps {
  /** The accessible name. */
  label: string;
  columns: ChartColumn[];
  selectedIndex: number;
  onSelect(columnIndex: number): void;
  formatGridValue(value: number): string;
}

/** A tap selects a column. For a screen reader the chart is one adjustable control that steps through them. */
export function SignedColumnChart({
  label,
  columns,
  selectedIndex,
  onSelect,
  formatGridValue,
}: SignedColumnChartProps): ReactNode {
  const colors = useThemeColors();
  const [plotWidth, setPlotWidth] = useState(0);
  const { minimum, maximum, gridValues } = buildChartScale(columns.map((column) => column.value));
  const slotWidth = plotWidth / columns.length;
  const columnWidth = slotWidth * COLUMN_WIDTH_RATIO;

  function getY(value: number): number {
    return PLOT_PADDING + ((maximum - value) / (maximum - minimum)) * (PLOT_HEIGHT - 2 * PLOT_PADDING);
  }

  function renderColumn({ value }: ChartColumn, columnIndex: number): ReactNode {
    if (value === 0) return null;
    const height = Math.max(Math.abs(getY(value) - getY(0)), MIN_COLUMN_HEIGHT);
    const positiveColor = columnIndex === selectedIndex ? colors.primaryText : colors.primaryMuted;
    return (
      <Rect
        key={columnIndex}
        x={(columnIndex + 0.5) * slotWidth - columnWidth / 2}
        y={value > 0 ? getY(0) - height : getY(0)}
        width={columnWidth}
        height={height}
        rx={2}
        fill={value > 0 ? positiveColor : colors.danger}
      />
    );
  }

  function moveSelection(offset: number): void {
    if (columns[selectedIndex + offset]) onSelect(selectedIndex + offset);
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuetext={columns[selectedIndex]?.description}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={(event) => moveSelection(event.nativeEvent.actionName === 'increment' ? 1 : -1)}
    >
      {gridValues.map((value) => (
        <AppText
          key={value}
          color="textSecondary"
          allowFontScaling={false}
          style={[styles.axisText, styles.gridLabel, { top: getY(value) - LABEL_HEIGHT / 2 }]}
        >
          {formatGridValue(value)}
        </AppText>
      ))}
      <View style={styles.plot} onLayout={(event) => setPlotWidth(event.nativeEvent.layout.width)}>
        <Svg width="100%" height={PLOT_HEIGHT}>
          {gridValues.map((value) => (
            <Line key={value} x2={plotWidth} y1={getY(value)} y2={getY(value)} stroke={colors.border} />
          ))}
          {columns.map(renderColumn)}
        </Svg>
        <View style={[StyleSheet.absoluteFill, styles.slots]}>
          {columns.map((column, columnIndex) => (
            <Pressable
              key={columnIndex}
              accessible={false}
              tabIndex={-1}
              onPress={() => onSelect(columnIndex)}
              style={styles.slot}
            >
              {column.label !== undefined && (
                <AppText
                  color="textSecondary"
                  allowFontScaling={false}
                  isCentered
                  style={[styles.axisText, styles.columnLabel]}
                >
                  {column.label}
                </AppText>
              )}
            </Pressable>
          ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { height: PLOT_HEIGHT + LABEL_HEIGHT, marginLeft: LABEL_WIDTH },
  slots: { flexDirection: 'row' },
  slot: { flex: 1, alignItems: 'center' },
  axisText: { position: 'absolute', width: LABEL_WIDTH, fontSize: 11, lineHeight: LABEL_HEIGHT },
  gridLabel: { paddingRight: 4, textAlign: 'right' },
  columnLabel: { bottom: 0 },
});
