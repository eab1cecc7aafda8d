import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { TrendingDownIcon, TrendingUpIcon } from '../../components/icons';
import { ProgressBar } from '../../components/ProgressBar';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import type { Analysis } from '../../domain/entities';
import { formatSignedNumber } from '../../domain/formatting';
import { Gauge } from './Gauge';

function ChangeBadge({ change }: { change: number }): ReactNode {
  if (change === 0) {
    return <Badge label="Same as your last scan" />;
  }
  return (
    <Badge
      icon={change > 0 ? TrendingUpIcon : TrendingDownIcon}
      tone={change > 0 ? 'success' : 'chip'}
      label={`${formatSignedNumber(change)} since your last scan`}
    />
  );
}

type GlowLevelCardProps = Pick<Analysis, 'glowLevel' | 'glowFactors'> & {
  glowChange: number | null;
};

export const GlowLevelCard = memo(function GlowLevelCard({
  glowLevel,
  glowFactors,
  glowChange,
}: GlowLevelCardProps): ReactNode {
  return (
    <Card gap="gutter">
      <Gauge level={glowLevel} />
      {glowChange !== null && (
        <Row style={styles.change}>
          <ChangeBadge change={glowChange} />
        </Row>
      )}
      <Row isWrapping style={styles.factors}>
        {glowFactors.map(({ id, label, score }) => (
          <Stack
            key={id}
            accessible
            aria-label={`${label}, ${score} out of 100`}
            gap="xxs"
            style={styles.factor}
          >
            <Text variant="caption" color="textSecondary">
              {label}
            </Text>
            <ProgressBar fraction={score / 100} />
          </Stack>
        ))}
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  change: { justifyContent: 'center' },
  factors: { alignItems: 'flex-end', justifyContent: 'space-between' },
  factor: { width: '47%' },
});
