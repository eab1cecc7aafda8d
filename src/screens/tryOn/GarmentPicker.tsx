import type { ReactNode } from 'react';
import { ActivityIndicator, FlatList, StyleSheet } from 'react-native';
import { HORIZONTAL_LIST_PROPS } from '../../components/HorizontalList';
import { CameraIcon, ImagePlusIcon } from '../../components/icons';
import { PictureTile } from '../../components/PictureTile';
import { Row } from '../../components/Stack';
import { StoredImage } from '../../components/StoredImage';
import { Text } from '../../components/Text';
import { colors } from '../../config/theme';
import type { GarmentOption } from './useGarmentOptions';

interface GarmentPickerProps {
  options: GarmentOption[];
  selectedOption: GarmentOption | undefined;
  isImporting: boolean;
  onSelect: (path: string) => void;
  onOpenCamera: () => void;
  onOpenLibrary: () => void;
}

export function GarmentPicker({
  options,
  selectedOption,
  isImporting,
  onSelect,
  onOpenCamera,
  onOpenLibrary,
}: GarmentPickerProps): ReactNode {
  return (
    <FlatList
      {...HORIZONTAL_LIST_PROPS}
      data={options}
      keyExtractor={option => option.path}
      ListHeaderComponent={
        <Row gap="xs">
          <PictureTile label="Photograph clothing" onPress={onOpenCamera}>
            <CameraIcon color={colors.text} />
            <Text variant="tab">Camera</Text>
          </PictureTile>
          <PictureTile
            label="Choose clothing from library"
            isDisabled={isImporting}
            onPress={onOpenLibrary}
          >
            {isImporting ? (
              <ActivityIndicator color={colors.text} />
            ) : (
              <ImagePlusIcon color={colors.text} />
            )}
            <Text variant="tab">Library</Text>
          </PictureTile>
        </Row>
      }
      renderItem={({ item }) => (
        <PictureTile
          label={item.title}
          isSelected={item === selectedOption}
          onPress={() => onSelect(item.path)}
        >
          <StoredImage path={item.thumbnailPath} style={StyleSheet.absoluteFill} />
        </PictureTile>
      )}
    />
  );
}
