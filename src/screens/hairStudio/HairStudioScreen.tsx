import type { ReactNode } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { HairIllustration } from '../../components/illustrations/illustrations';
import { ScanButton } from '../../components/ScanButton';
import { ScrollScreen } from '../../components/Screen';
import { useLatestAnalysis } from '../../hooks/useLatestAnalysis';
import { HairStudio } from './HairStudio';

export function HairStudioScreen(): ReactNode {
  const analysis = useLatestAnalysis();
  if (analysis) {
    return <HairStudio analysis={analysis} />;
  }
  return (
    <ScrollScreen title="Hair Studio" needsConnection>
      <EmptyState
        illustration={<HairIllustration />}
        title="Scan first"
        message="We choose cuts for your face shape and colors for your undertone."
      >
        <ScanButton />
      </EmptyState>
    </ScrollScreen>
  );
}
