import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { garmentCategorySchema } from '../../../contract/analyze';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { DeleteButton } from '../../components/DeleteButton';
import { IconButton } from '../../components/IconButton';
import { PencilIcon, PersonStandingIcon } from '../../components/icons';
import { Screen, ScrollScreen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Row, Stack } from '../../components/Stack';
import { StoredImage } from '../../components/StoredImage';
import { showErrorToast } from '../../components/Toast';
import { colors, radii } from '../../config/theme';
import { canTryOn, CATEGORY_LABELS, getItemName } from '../../domain/closet/closetItem';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/routes';
import { correctItemCategory } from '../../store/closetThunks';
import { LabelField } from './LabelField';
import { WardrobeCheckPanel } from './WardrobeCheckPanel';

const PHOTO_HEIGHT_FRACTION = 0.38;

export function ClosetItemScreen({ navigation, route }: ScreenProps<'ClosetItem'>): ReactNode {
  const { itemId, isNew = false } = route.params;
  const dispatch = useAppDispatch();
  const { height } = useWindowDimensions();
  const item = useAppSelector(state => state.records.closetItems[itemId]);
  const [isEditingLabel, setIsEditingLabel] = useState(isNew);
  if (!item) return <Screen />;

  return (
    <ScrollScreen
      title={getItemName(item)}
      needsConnection
      actions={
        <>
          {!isEditingLabel && (
            <IconButton
              icon={PencilIcon}
              label="Edit label"
              onPress={() => setIsEditingLabel(true)}
            />
          )}
          <DeleteButton
            noun="piece"
            collection="closetItems"
            id={itemId}
            onConfirm={navigation.goBack}
          />
        </>
      }
    >
      <Stack>
        {/* At the top, where the keyboard cannot cover it. */}
        {isEditingLabel && <LabelField item={item} autoFocus={!isNew} />}
        <StoredImage
          path={item.imagePath}
          contentFit="contain"
          style={[styles.photo, { height: PHOTO_HEIGHT_FRACTION * height }]}
        />
        <WardrobeCheckPanel item={item} />
        {canTryOn(item) && (
          <Button
            label="See it on you"
            icon={PersonStandingIcon}
            variant="secondary"
            onPress={() => navigation.navigate('TryOn', { itemId })}
          />
        )}
      </Stack>
      <Section
        title="What is it?"
        subtitle={
          item.category
            ? 'Correct this if we got it wrong.'
            : 'The check works this out, or you can choose.'
        }
      >
        <Row gap="xs" isWrapping style={styles.categories}>
          {garmentCategorySchema.options.map(category => (
            <Chip
              key={category}
              label={CATEGORY_LABELS[category]}
              isSelected={category === item.category}
              onPress={() => dispatch(correctItemCategory(itemId, category)).catch(showErrorToast)}
            />
          ))}
        </Row>
      </Section>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  photo: { borderRadius: radii.card, backgroundColor: colors.panel },
  categories: { rowGap: 0 },
});
