import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { FaceShape } from '../../../contract/faceShape';
import { CutPicture } from '../../components/CutPicture';
import { HorizontalList } from '../../components/HorizontalList';
import { PhotoCard } from '../../components/PhotoCard';
import { Section } from '../../components/Section';
import { suggestCuts } from '../../domain/hairCuts';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCatalogQuery } from '../../hooks/useCatalogQuery';
import { useAppDispatch } from '../../hooks/useStore';
import { hairSelectionChanged } from '../../store/sessionSlice';

const CARD_WIDTH = 104;

export function SuggestedCuts({ faceShape }: { faceShape: FaceShape }): ReactNode {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const { fontScale } = useWindowDimensions();
  const { data: catalog } = useCatalogQuery();
  if (!catalog) return null;

  function openHairStudio(cutId: string): void {
    dispatch(hairSelectionChanged({ cutId, keepCut: false }));
    navigation.navigate('Tabs', { screen: 'Hair' });
  }

  return (
    <Section title="Cuts for your face" subtitle="Tap one to try it on your photo.">
      <HorizontalList>
        {suggestCuts(catalog.cuts, faceShape).map(({ id, name }) => (
          <View key={id} style={{ width: CARD_WIDTH * fontScale }}>
            <PhotoCard title={name} aspectRatio={4 / 5} onPress={() => openHairStudio(id)}>
              <CutPicture cutId={id} colorId={null} />
            </PhotoCard>
          </View>
        ))}
      </HorizontalList>
    </Section>
  );
}
