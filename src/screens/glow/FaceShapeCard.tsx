import { curveBasisClosed, line } from 'd3-shape';
import { capitalize } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Path } from 'react-native-svg';
import type { FaceMeasurement, FaceShapeDetails } from '../../../contract/faceShape';
import { Card } from '../../components/Card';
import { AdaptiveRow, Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { colors, illustrationColors, radii } from '../../config/theme';
import type { Analysis } from '../../domain/entities';

const MEASUREMENT_STYLES: Record<FaceMeasurement['id'], { label: string; color: string }> = {
  length: { label: 'Length', color: colors.accent },
  forehead: { label: 'Forehead', color: illustrationColors.sky },
  cheeks: { label: 'Cheeks', color: colors.warning },
  jaw: { label: 'Jaw', color: colors.success },
};
const UNITS_PER_CHEEK_WIDTH = 100;
const MARGIN_UNITS = 3;

const createClosedCurve = line().curve(curveBasisClosed);

function scalePoint({ x, y }: FaceMeasurement['start']): [number, number] {
  return [x * UNITS_PER_CHEEK_WIDTH, y * UNITS_PER_CHEEK_WIDTH];
}

function FaceDiagram({ outline, measurements }: FaceShapeDetails): ReactNode {
  const points = outline.map(scalePoint);
  const halfWidth = Math.max(0, ...points.map(([x]) => Math.abs(x))) + MARGIN_UNITS;
  const halfHeight = Math.max(0, ...points.map(([, y]) => Math.abs(y))) + MARGIN_UNITS;
  return (
    <View
      accessible
      role="img"
      aria-label="The outline of your face"
      style={[styles.diagram, { aspectRatio: halfWidth / halfHeight }]}
    >
      <Svg
        width="100%"
        height="100%"
        viewBox={`${-halfWidth} ${-halfHeight} ${2 * halfWidth} ${2 * halfHeight}`}
      >
        <Path
          d={createClosedCurve(points) ?? ''}
          fill={colors.card}
          stroke={colors.text}
          strokeWidth={1.5}
        />
        {measurements.map(({ id, start, end }) => {
          const [[x1, y1], [x2, y2]] = [scalePoint(start), scalePoint(end)];
          return (
            <Line
              key={id}
              {...{ x1, y1, x2, y2 }}
              stroke={MEASUREMENT_STYLES[id].color}
              strokeWidth={1.5}
              strokeDasharray="1 4"
              strokeLinecap="round"
            />
          );
        })}
      </Svg>
    </View>
  );
}

type FaceShapeCardProps = Pick<Analysis, 'faceShape' | 'secondaryFaceShape' | 'faceShapeDetails'>;

export function FaceShapeCard({
  faceShape,
  secondaryFaceShape,
  faceShapeDetails,
}: FaceShapeCardProps): ReactNode {
  return (
    <Card gap="md">
      <AdaptiveRow gap="gutter">
        <FaceDiagram {...faceShapeDetails} />
        <Stack gap="xxs" style={styles.legend}>
          <Text variant="title">{capitalize(faceShape)}</Text>
          {faceShapeDetails.isRunnerUpClose && (
            <Text color="textSecondary">Close to {secondaryFaceShape}</Text>
          )}
          {faceShapeDetails.measurements.map(({ id, ratio }) => (
            <Row key={id} accessible gap="xs">
              <View
                style={[styles.legendMark, { backgroundColor: MEASUREMENT_STYLES[id].color }]}
              />
              <Text variant="caption" color="textSecondary" style={styles.legendLabel}>
                {MEASUREMENT_STYLES[id].label}
              </Text>
              <Text variant="badge">{Math.round(100 * ratio)}%</Text>
            </Row>
          ))}
          <Text variant="caption" color="textMuted">
            of your cheek width
          </Text>
        </Stack>
      </AdaptiveRow>
      <Text color="textSecondary">{faceShapeDetails.reasoning}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  diagram: { width: '38%' },
  legend: { flexGrow: 1, flexShrink: 1 },
  legendMark: { width: 8, height: 8, borderRadius: radii.pill },
  legendLabel: { flexGrow: 1 },
});
