import type { ReactNode } from 'react';
import { ScrollScreen } from '../../components/Screen';
import { useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/routes';
import { GlowProfile } from './GlowProfile';

/** A Glow Profile opened from History. */
export function AnalysisScreen({ route }: ScreenProps<'Analysis'>): ReactNode {
  const analysis = useAppSelector(state => state.records.analyses[route.params.analysisId]);
  return (
    <ScrollScreen title="Saved scan">
      {analysis && <GlowProfile analysis={analysis} />}
    </ScrollScreen>
  );
}
