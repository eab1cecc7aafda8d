import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SCENE_LOCATION_LABELS } from '../../../contract/scene';
import { SCENE_PICTURES } from '../../assets/scenes/scenePictures';
import { HorizontalList } from '../../components/HorizontalList';
import { PictureTile } from '../../components/PictureTile';

interface LocationPickerProps {
  selectedLocation: string | null;
  onSelect: (location: string) => void;
}

export function LocationPicker({ selectedLocation, onSelect }: LocationPickerProps): ReactNode {
  return (
    <HorizontalList>
      {SCENE_LOCATION_LABELS.map(label => (
        <PictureTile
          key={label}
          label={label}
          caption={label}
          isSelected={label === selectedLocation}
          onPress={() => onSelect(label)}
        >
          <Image source={SCENE_PICTURES[label]} style={StyleSheet.absoluteFill} />
        </PictureTile>
      ))}
    </HorizontalList>
  );
}
