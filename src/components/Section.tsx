import type { ReactNode } from 'react';
import { Row, Stack } from './Stack';
import { Text } from './Text';

interface SectionProps {
  title: string;
  subtitle?: string;
  accessory?: ReactNode;
  children: ReactNode;
}

export function Section({ title, subtitle, accessory, children }: SectionProps): ReactNode {
  return (
    <Stack>
      <Row>
        <Stack gap="xxs" isFlexible>
          <Text variant="section" role="heading">
            {title}
          </Text>
          {subtitle !== undefined && <Text color="textMuted">{subtitle}</Text>}
        </Stack>
        {accessory}
      </Row>
      {children}
    </Stack>
  );
}
