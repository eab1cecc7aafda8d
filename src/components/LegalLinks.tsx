import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { DOCUMENTS } from '../config/documents';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { Button } from './Button';
import { Row } from './Stack';

const DOCUMENT_IDS = ['terms', 'privacy'] as const;

export function LegalLinks(): ReactNode {
  const navigation = useAppNavigation();
  return (
    <Row isWrapping style={styles.links}>
      {DOCUMENT_IDS.map(documentId => (
        <Button
          key={documentId}
          label={DOCUMENTS[documentId].title}
          variant="plain"
          onPress={() => navigation.navigate('Document', { documentId })}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ links: { justifyContent: 'center' } });
