import { capitalize } from 'es-toolkit';
import { useState, type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { HairCut } from '../../../contract/catalog';
import type { FaceShape } from '../../../contract/faceShape';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CutPicture } from '../../components/CutPicture';
import { Grid } from '../../components/Grid';
import { CalendarCheckIcon, ScissorsIcon } from '../../components/icons';
import { Notice } from '../../components/Notice';
import { PhotoCard } from '../../components/PhotoCard';
import { PillTabs } from '../../components/PillTabs';
import { RetryButton } from '../../components/RetryButton';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { colors } from '../../config/theme';
import { filterCuts, type CutFilter } from '../../domain/hairCuts';
import { useCatalogQuery } from '../../hooks/useCatalogQuery';
import { CutFilters } from './CutFilters';

const LIST_LABELS = { faceMatch: 'For your face', weekly: 'Cut of the week', trending: 'Trending' };
const NO_RESTRICTIONS = { length: null, texture: null, isBarberOnly: false };

function WeeklyNote(): ReactNode {
  return (
    <Card gap="xs" isFlexible style={styles.note}>
      <CalendarCheckIcon color={colors.text} />
      <Text variant="section">This week’s pick</Text>
      <Text color="textSecondary">One cut worth a try. A new one arrives every week.</Text>
    </Card>
  );
}

interface CutBrowserProps {
  faceShape: FaceShape;
  colorId: string | null;
  selectedCutId: string | null;
  isDisabled: boolean;
  /** Receives null when the selected cut is tapped again. */
  onChange: (cutId: string | null) => void;
}

export function CutBrowser({
  faceShape,
  colorId,
  selectedCutId,
  isDisabled,
  onChange,
}: CutBrowserProps): ReactNode {
  const { data: catalog, isFetching, refetch } = useCatalogQuery();
  const [filter, setFilter] = useState<CutFilter>({ list: 'faceMatch', ...NO_RESTRICTIONS });
  const isWeeklyList = filter.list === 'weekly';

  if (!catalog) {
    return isFetching ? (
      <ActivityIndicator accessible accessibilityLabel="Loading cuts" color={colors.text} />
    ) : (
      <Notice
        icon={ScissorsIcon}
        title="The cuts haven’t loaded"
        message="They need a connection the first time."
      >
        <RetryButton onPress={refetch} />
      </Notice>
    );
  }

  function renderCut(cut: HairCut): ReactElement {
    const isSelected = cut.id === selectedCutId;
    return (
      <PhotoCard
        key={cut.id}
        title={cut.name}
        subtitle={cut.reasons[faceShape] ?? `${capitalize(cut.length)} and ${cut.texture}`}
        badge={
          filter.list !== 'faceMatch' && cut.shapes.includes(faceShape)
            ? { label: 'Suits you', tone: 'success' }
            : undefined
        }
        aspectRatio={4 / 5}
        isSelected={isSelected}
        isDisabled={isDisabled}
        onPress={() => onChange(isSelected ? null : cut.id)}
      >
        <CutPicture cutId={cut.id} colorId={colorId} />
      </PhotoCard>
    );
  }

  const cards = filterCuts(catalog.cuts, faceShape, filter).map(renderCut);
  return (
    <Stack gap="xs">
      <PillTabs
        labels={LIST_LABELS}
        value={filter.list}
        onChange={list => setFilter({ ...filter, list })}
      />
      {!isWeeklyList && <CutFilters filter={filter} onChange={setFilter} />}
      <Grid>{isWeeklyList ? [...cards, <WeeklyNote key="note" />] : cards}</Grid>
      {cards.length === 0 && (
        <Notice
          icon={ScissorsIcon}
          title="No cuts match"
          message="This list has nothing in that length and texture."
        >
          <Button
            label="Clear filters"
            variant="secondary"
            onPress={() => setFilter({ ...filter, ...NO_RESTRICTIONS })}
          />
        </Notice>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ note: { justifyContent: 'center' } });
