import MasonryList from '@react-native-seoul/masonry-list';
import { clamp } from 'es-toolkit';
import { memo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DeleteButton } from '../../components/DeleteButton';
import { CARD_IMAGE_PROPS, PhotoCard } from '../../components/PhotoCard';
import { useContentStyle } from '../../components/Screen';
import { StoredImage } from '../../components/StoredImage';
import { spacing } from '../../config/theme';
import { getItemName } from '../../domain/closet/closetItem';
import type { ClosetItem } from '../../domain/entities';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useHasRoomForColumns } from '../../hooks/useHasRoomForColumns';
import { useAppSelector } from '../../hooks/useStore';
import { selectLatestAnalysisId } from '../../store/selectors';
import { getVerdictBadge } from './verdictBadge';

/** MasonryList mounts every item that it is given, so it is given one more page at a time. */
const PAGE_SIZE = 16;
const ASPECT_RATIO_RANGE = { min: 0.66, max: 1.1 };

const ItemCard = memo(function ItemCard({ item }: { item: ClosetItem }): ReactNode {
  const navigation = useAppNavigation();
  const latestAnalysisId = useAppSelector(selectLatestAnalysisId);
  const name = getItemName(item);
  return (
    <View style={styles.cell}>
      <PhotoCard
        title={name}
        badge={getVerdictBadge(item, latestAnalysisId)}
        aspectRatio={clamp(item.aspectRatio, ASPECT_RATIO_RANGE.min, ASPECT_RATIO_RANGE.max)}
        action={
          <DeleteButton noun="piece" name={name} collection="closetItems" id={item.id} isCompact />
        }
        onPress={() => navigation.navigate('ClosetItem', { itemId: item.id })}
      >
        <StoredImage path={item.thumbnailPath} {...CARD_IMAGE_PROPS} />
      </PhotoCard>
    </View>
  );
});

export function ClosetGrid({
  items,
  header,
}: {
  items: ClosetItem[];
  header: ReactElement;
}): ReactNode {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const contentStyle = useContentStyle();
  return (
    <MasonryList
      data={items.slice(0, visibleCount)}
      keyExtractor={(item: ClosetItem) => item.id}
      renderItem={({ item }) => <ItemCard item={item as ClosetItem} />}
      ListHeaderComponent={header}
      numColumns={useHasRoomForColumns() ? 2 : 1}
      refreshControl={false}
      onEndReachedThreshold={0.3}
      onEndReached={() => visibleCount < items.length && setVisibleCount(visibleCount + PAGE_SIZE)}
      contentContainerStyle={contentStyle}
      style={styles.columns}
    />
  );
}

const styles = StyleSheet.create({
  columns: { marginHorizontal: -spacing.xxs, marginTop: spacing.xxs },
  cell: { padding: spacing.xxs },
});
