import { capitalize } from 'es-toolkit';
import type { ReactNode } from 'react';
import { Card } from '../../components/Card';
import { LightbulbIcon } from '../../components/icons';
import { Notice } from '../../components/Notice';
import { Row, Stack } from '../../components/Stack';
import { Swatch } from '../../components/Swatch';
import { Text } from '../../components/Text';
import type { Analysis } from '../../domain/entities';

export function UndertoneCard({
  undertone,
  undertoneDetails,
}: Pick<Analysis, 'undertone' | 'undertoneDetails'>): ReactNode {
  const { skinHex, reasoning, uncertaintyReason } = undertoneDetails;
  return (
    <Card gap="md">
      <Row gap="md">
        <Swatch hex={skinHex} size={56} />
        <Stack gap="none" isFlexible>
          <Text variant="title">{capitalize(undertone)}</Text>
          <Text variant="caption" color="textMuted">
            Your skin as read from this photo
          </Text>
        </Stack>
      </Row>
      <Text color="textSecondary">{reasoning}</Text>
      {uncertaintyReason !== null && (
        <Notice
          icon={LightbulbIcon}
          iconColor="warning"
          title="This reading is uncertain"
          message={uncertaintyReason}
        />
      )}
    </Card>
  );
}
