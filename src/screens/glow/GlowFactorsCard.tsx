import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { GlowFactor } from '../../../contract/analyze';
import { Card } from '../../components/Card';
import { ProgressBar } from '../../components/ProgressBar';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';

export function GlowFactorsCard({ factors }: { factors: GlowFactor[] }): ReactNode {
  return (
    <Card style={styles.card}>
      {factors.map(({ id, label, score }) => (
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
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
  factor: { width: '47%' },
});
