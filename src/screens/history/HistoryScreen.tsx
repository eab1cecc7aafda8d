import { xor } from 'es-toolkit';
import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { FlatList } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { ColumnsIcon } from '../../components/icons';
import { HairIllustration, ScanIllustration } from '../../components/illustrations/illustrations';
import { PillTabs } from '../../components/PillTabs';
import { ScanButton } from '../../components/ScanButton';
import { Screen, useContentStyle } from '../../components/Screen';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { COMPARE_COUNT_RANGE, getHistoryEntries, type HistoryEntry } from '../../domain/history';
import { useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/routes';
import { selectAnalyses, selectResults } from '../../store/selectors';
import { GlowChart } from './GlowChart';
import { HistoryRow } from './HistoryRow';

const FILTER_LABELS = { all: 'All', analyses: 'Scans', results: 'Looks' };

export function HistoryScreen({ navigation, route }: ScreenProps<'History'>): ReactNode {
  const isSelecting = route.params?.isSelecting ?? false;
  const analyses = useAppSelector(selectAnalyses);
  const results = useAppSelector(selectResults);
  const [chosenFilter, setChosenFilter] = useState<keyof typeof FILTER_LABELS>('all');
  const [chosenIds, setChosenIds] = useState<string[]>([]);
  const selectedIds = chosenIds.filter(id => results.some(result => result.id === id));
  const contentStyle = useContentStyle(isSelecting);

  const filter = isSelecting ? 'results' : chosenFilter;
  const entries = useMemo(
    () =>
      getHistoryEntries(analyses, results).filter(
        entry => filter === 'all' || entry.collection === filter,
      ),
    [analyses, results, filter],
  );

  const pressEntry = useCallback(
    ({ collection, id }: HistoryEntry) => {
      if (isSelecting) setChosenIds(ids => xor(ids, [id]).slice(-COMPARE_COUNT_RANGE.max));
      else if (collection === 'analyses') navigation.navigate('Analysis', { analysisId: id });
      else navigation.navigate('Result', { resultId: id });
    },
    [isSelecting, navigation],
  );

  const header = isSelecting ? (
    <Text color="textSecondary">
      Choose {COMPARE_COUNT_RANGE.min} to {COMPARE_COUNT_RANGE.max} looks to see side by side.
    </Text>
  ) : (
    <Stack>
      <PillTabs labels={FILTER_LABELS} value={filter} onChange={setChosenFilter} />
      {filter !== 'results' && <GlowChart analyses={analyses} />}
    </Stack>
  );
  const emptyState =
    filter === 'results' ? (
      <EmptyState
        illustration={<HairIllustration />}
        title="No looks yet"
        message="Every look you generate is saved here."
      >
        <Button
          label="Open Hair Studio"
          onPress={() => navigation.popTo('Tabs', { screen: 'Hair' })}
        />
      </EmptyState>
    ) : (
      <EmptyState
        illustration={<ScanIllustration />}
        title="No scans yet"
        message="Your scans and looks are saved here, only on this phone."
      >
        <ScanButton />
      </EmptyState>
    );

  return (
    <Screen
      title="History"
      actions={
        results.length >= COMPARE_COUNT_RANGE.min && (
          <IconButton
            icon={ColumnsIcon}
            label="Choose looks to compare"
            isSelected={isSelecting}
            onPress={() => navigation.setParams({ isSelecting: !isSelecting })}
          />
        )
      }
      footer={
        isSelecting && (
          <Button
            label="Compare"
            detail={`${selectedIds.length} chosen`}
            isDisabled={selectedIds.length < COMPARE_COUNT_RANGE.min}
            onPress={() => navigation.navigate('Compare', { resultIds: selectedIds })}
          />
        )
      }
    >
      <FlatList
        data={entries}
        windowSize={7}
        contentContainerStyle={contentStyle}
        ListHeaderComponent={analyses.length + results.length > 0 ? header : null}
        ListEmptyComponent={emptyState}
        renderItem={({ item }) => (
          <HistoryRow
            entry={item}
            isSelected={isSelecting ? selectedIds.includes(item.id) : undefined}
            onPress={pressEntry}
          />
        )}
      />
    </Screen>
  );
}
