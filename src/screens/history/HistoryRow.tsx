import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CheckMark } from '../../components/CheckMark';
import { DeleteButton } from '../../components/DeleteButton';
import { ScanFaceIcon } from '../../components/icons';
import { ListRow } from '../../components/ListRow';
import { Row } from '../../components/Stack';
import { StoredImage } from '../../components/StoredImage';
import { Touchable } from '../../components/Touchable';
import { colors, radii, spacing } from '../../config/theme';
import { formatDate } from '../../domain/formatting';
import type { HistoryEntry } from '../../domain/history';

interface HistoryRowProps {
  entry: HistoryEntry;
  /** Undefined outside selection mode. */
  isSelected: boolean | undefined;
  onPress: (entry: HistoryEntry) => void;
}

export const HistoryRow = memo(function HistoryRow({
  entry,
  isSelected,
  onPress,
}: HistoryRowProps): ReactNode {
  const isSelecting = isSelected !== undefined;
  const subtitle = `${entry.detail} · ${formatDate(entry.createdAt)}`;
  return (
    <Row style={styles.row}>
      <Touchable
        role={isSelecting ? 'checkbox' : 'button'}
        aria-checked={isSelected}
        label={`${entry.title}, ${subtitle}`}
        onPress={() => onPress(entry)}
        style={styles.content}
      >
        <ListRow
          title={entry.title}
          subtitle={subtitle}
          trailing={isSelecting && <CheckMark isChecked={isSelected} />}
          leading={
            <View style={styles.thumbnail}>
              {entry.thumbnailPath ? (
                <StoredImage path={entry.thumbnailPath} style={StyleSheet.absoluteFill} />
              ) : (
                <ScanFaceIcon color={colors.textMuted} />
              )}
            </View>
          }
        />
      </Touchable>
      {!isSelecting && (
        <DeleteButton
          collection={entry.collection}
          id={entry.id}
          noun={entry.collection === 'analyses' ? 'scan' : 'look'}
          name={entry.title}
          isCompact
        />
      )}
    </Row>
  );
});

const styles = StyleSheet.create({
  row: { marginTop: spacing.sm },
  content: { flex: 1 },
  thumbnail: {
    width: 60,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.thumbnail,
    overflow: 'hidden',
    backgroundColor: colors.placeholder,
  },
});
