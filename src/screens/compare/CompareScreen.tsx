import type { ReactNode } from 'react';
import { shallowEqual } from 'react-redux';
import { ResultGrid } from '../../components/ResultGrid';
import { ScrollScreen } from '../../components/Screen';
import { useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/routes';

export function CompareScreen({ route }: ScreenProps<'Compare'>): ReactNode {
  const results = useAppSelector(
    state => route.params.resultIds.flatMap(id => state.records.results[id] ?? []),
    shallowEqual,
  );
  return (
    <ScrollScreen title="Side by side" isPhotoPage>
      <ResultGrid results={results} />
    </ScrollScreen>
  );
}
