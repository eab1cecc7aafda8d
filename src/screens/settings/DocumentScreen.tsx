import type { ReactNode } from 'react';
import { ScrollScreen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { DOCUMENTS } from '../../config/documents';
import type { ScreenProps } from '../../navigation/routes';

export function DocumentScreen({ route }: ScreenProps<'Document'>): ReactNode {
  const { title, sections } = DOCUMENTS[route.params.documentId];
  return (
    <ScrollScreen title={title}>
      {sections.map(({ heading, text }) => (
        <Section key={heading} title={heading}>
          <Text variant="lead" color="textSecondary">
            {text}
          </Text>
        </Section>
      ))}
    </ScrollScreen>
  );
}
