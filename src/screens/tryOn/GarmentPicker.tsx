import type { ReactNode } from 'react';
import { ActivityIndicator, FlatList, StyleSheet } from 'react-native';
import { HORIZONTAL_LIST_PROPS } from '../../components/HorizontalList';
import { ImagePlusIcon } from '../../components/icons';
import { StoredImage } from '../../components/StoredImage';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { colors, radii, spacing } from '../../config/theme';
import type { GarmentOption } from './useGarmentOptions';

interface GarmentPickerProps {
  options: GarmentOption[];
  selectedOption: GarmentOption | undefined;
  isImporting: boolean;
  onSelect: (path: string) => void;
  onImport: () => void;
}

export function GarmentPicker({
  options,
  selectedOption,
  isImporting,
  onSelect,
  onImport,
}: GarmentPickerProps): ReactNode {
  return (
    <FlatList
      {...HORIZONTAL_LIST_PROPS}
      data={options}
      keyExtractor={option => option.path}
      ListHeaderComponent={
        <Touchable
          label="Choose clothing from library"
          disabled={isImporting}
          onPress={onImport}
          style={[styles.tile, styles.importTile]}
        >
          {isImporting ? (
            <ActivityIndicator color={colors.text} />
          ) : (
            <ImagePlusIcon color={colors.text} />
          )}
          <Text variant="tab">Library</Text>
        </Touchable>
      }
      renderItem={({ item }) => (
        <Touchable
          label={item.title}
          aria-selected={item === selectedOption}
          onPress={() => onSelect(item.path)}
          style={[styles.tile, item === selectedOption && styles.selectedTile]}
        >
          <StoredImage path={item.thumbnailPath} style={styles.photo} />
        </Touchable>
      )}
    />
  );
}

const styles = StyleSheet.create({
  tile: { width: 68, height: 84, borderRadius: radii.card },
  importTile: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    backgroundColor: colors.chip,
  },
  selectedTile: { padding: 2, borderWidth: 3, borderColor: colors.text },
  photo: { flex: 1, borderRadius: radii.thumbnail, backgroundColor: colors.placeholder },
});
