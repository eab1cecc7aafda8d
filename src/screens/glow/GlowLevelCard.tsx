import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { AdaptiveRow, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { formatSignedNumber } from '../../domain/formatting';
import { Gauge } from './Gauge';

interface GlowLevelCardProps {
  glowLevel: number;
  /** Null for the first scan. */
  glowChange: number | null;
  /** An action under the gauge. */
  children?: ReactNode;
}

function describeChange(glowChange: number | null): string {
  if (glowChange === null) return 'From light, grooming and what you wear';
  return glowChange === 0
    ? 'Same as your last scan'
    : `${formatSignedNumber(glowChange)} since your last scan`;
}

export function GlowLevelCard({ glowLevel, glowChange, children }: GlowLevelCardProps): ReactNode {
  const hasRisen = glowChange !== null && glowChange > 0;
  return (
    <Card gap="md">
      <AdaptiveRow gap="md">
        <Gauge level={glowLevel} />
        <Stack gap="xxs" style={styles.texts}>
          <Text variant="section" role="heading">
            Glow level
          </Text>
          <Text color={hasRisen ? 'success' : 'textMuted'}>{describeChange(glowChange)}</Text>
        </Stack>
      </AdaptiveRow>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ texts: { flexShrink: 1 } });
