import { curveMonotoneX, line } from 'd3-shape';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';
import { Card } from '../../components/Card';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { colors } from '../../config/theme';
import type { Analysis } from '../../domain/entities';
import { formatDate } from '../../domain/formatting';

const MAX_POINT_COUNT = 30;
const HEIGHT = 110;
const MARGIN = 8;
const AXIS_STEP = 10;

/** Plots the latest glow levels in order. `analyses` is newest first; fewer than two draw nothing. */
export function GlowChart({ analyses }: { analyses: Analysis[] }): ReactNode {
  const [width, setWidth] = useState(0);
  const plotted = analyses.slice(0, MAX_POINT_COUNT).reverse();
  const [first, last] = [plotted[0], plotted.at(-1)];
  if (!first || !last || first === last) return null;

  const levels = plotted.map(analysis => analysis.glowLevel);
  const minLevel = Math.max(0, Math.floor((Math.min(...levels) - 1) / AXIS_STEP) * AXIS_STEP);
  const maxLevel = Math.min(100, Math.ceil((Math.max(...levels) + 1) / AXIS_STEP) * AXIS_STEP);
  const points = levels.map((level, index): [number, number] => [
    MARGIN + ((width - 2 * MARGIN) * index) / (levels.length - 1),
    MARGIN + ((HEIGHT - 2 * MARGIN) * (maxLevel - level)) / (maxLevel - minLevel),
  ]);

  return (
    <Card
      accessible
      aria-label={`Glow level went from ${first.glowLevel} to ${last.glowLevel} over ${levels.length} scans`}
    >
      <Text variant="label">Glow level over time</Text>
      <Row gap="xs">
        <View style={[styles.spread, { height: HEIGHT }]}>
          <Text variant="badge" color="textMuted">
            {maxLevel}
          </Text>
          <Text variant="badge" color="textMuted">
            {minLevel}
          </Text>
        </View>
        <View style={styles.plot} onLayout={event => setWidth(event.nativeEvent.layout.width)}>
          <Svg width="100%" height={HEIGHT}>
            {[MARGIN, HEIGHT / 2, HEIGHT - MARGIN].map(y => (
              <Line key={y} x1={0} x2={width} y1={y} y2={y} stroke={colors.border} />
            ))}
            <Path
              d={line().curve(curveMonotoneX)(points) ?? ''}
              fill="none"
              stroke={colors.accent}
              strokeWidth={2.5}
            />
            {points.map(([x, y], index) => (
              <Circle key={index} cx={x} cy={y} r={3.5} fill={colors.text} />
            ))}
          </Svg>
        </View>
      </Row>
      <Row style={styles.spread}>
        <Text variant="caption" color="textMuted">
          {formatDate(first.createdAt)}
        </Text>
        <Text variant="caption" color="textMuted">
          {formatDate(last.createdAt)}
        </Text>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  spread: { justifyContent: 'space-between' },
  plot: { flex: 1 },
});
