import type { ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { useContentStyle } from '../../components/Screen';
import { Row } from '../../components/Stack';
import { StoredImage } from '../../components/StoredImage';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { colors, radii, spacing } from '../../config/theme';
import { MIN_COMBO_CLOSET_SIZE } from '../../domain/closet/buildCombos';
import { getItemName } from '../../domain/closet/closetItem';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useStore';
import { selectClosetItems, selectCombos } from '../../store/selectors';
import { ClosetEmptyState } from './ClosetEmptyState';
import { ClosetStatus } from './ClosetStatus';

const EMPTY_MESSAGE = 'We pair checked tops with bottoms, and dresses with jackets or shoes.';

function ComboPiece({ itemId }: { itemId: string }): ReactNode {
  const navigation = useAppNavigation();
  const item = useAppSelector(state => state.records.closetItems[itemId]);
  return (
    item && (
      <Touchable
        label={getItemName(item)}
        onPress={() => navigation.navigate('ClosetItem', { itemId })}
        style={styles.piece}
      >
        <StoredImage path={item.thumbnailPath} style={styles.photo} />
      </Touchable>
    )
  );
}

export function ComboList({ addButton }: { addButton: ReactNode }): ReactNode {
  const combos = useAppSelector(selectCombos);
  const isClosetTooSmall = useAppSelector(
    state => selectClosetItems(state).length < MIN_COMBO_CLOSET_SIZE,
  );
  const contentStyle = useContentStyle();
  return (
    <FlatList
      data={combos}
      initialNumToRender={5}
      contentContainerStyle={contentStyle}
      ListHeaderComponent={<ClosetStatus />}
      ListEmptyComponent={
        isClosetTooSmall ? (
          <EmptyState
            title={`Add ${MIN_COMBO_CLOSET_SIZE} or more outfits`}
            message={EMPTY_MESSAGE}
          >
            {addButton}
          </EmptyState>
        ) : (
          <ClosetEmptyState title="No combos yet" message={EMPTY_MESSAGE}>
            {addButton}
          </ClosetEmptyState>
        )
      }
      renderItem={({ item: combo }) => (
        <Card style={styles.combo}>
          <Row gap="xs">
            {combo.itemIds.map(itemId => (
              <ComboPiece key={itemId} itemId={itemId} />
            ))}
          </Row>
          <Text color="textSecondary">{combo.note}</Text>
        </Card>
      )}
    />
  );
}

const styles = StyleSheet.create({
  combo: { marginTop: spacing.xs, padding: spacing.sm },
  piece: { flex: 1 },
  photo: { aspectRatio: 3 / 4, borderRadius: radii.thumbnail, backgroundColor: colors.placeholder },
});
