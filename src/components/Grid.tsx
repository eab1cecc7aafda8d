import { chunk } from 'es-toolkit';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useHasRoomForColumns } from '../hooks/useHasRoomForColumns';
import { Row, Stack } from './Stack';

/** Two equal columns, for a short list of keyed cards. */
export function Grid({ children }: { children: ReactElement[] }): ReactNode {
  if (!useHasRoomForColumns()) {
    return <Stack gap="xs">{children}</Stack>;
  }
  return (
    <Stack gap="xs">
      {chunk(children, 2).map(([left, right]) => (
        <Row key={left?.key} gap="xs" style={styles.row}>
          <View style={styles.cell}>{left}</View>
          <View style={styles.cell}>{right}</View>
        </Row>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({ row: { alignItems: 'stretch' }, cell: { flex: 1 } });
