import { useState, type ReactNode } from 'react';
import type { MakeupIntensity } from '../../../contract/generate';
import { EmptyState } from '../../components/EmptyState';
import { GenerationLayout } from '../../components/GenerationLayout';
import { BestLookIllustration } from '../../components/illustrations/illustrations';
import { SwitchRow } from '../../components/ListRow';
import { PillTabs } from '../../components/PillTabs';
import { ScanButton } from '../../components/ScanButton';
import { ScrollScreen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useGenerateMutation } from '../../hooks/useGenerateMutation';
import { useJob } from '../../hooks/useJob';
import { useLatestAnalysis } from '../../hooks/useLatestAnalysis';

const INTENSITY_LABELS: Record<MakeupIntensity, string> = {
  none: 'No makeup',
  natural: 'Natural',
  evening: 'Evening',
};
const INTENSITY_DETAILS: Record<MakeupIntensity, { title: string; description: string }> = {
  none: { title: 'Groomed look', description: 'Grooming only, from your latest scan.' },
  natural: { title: 'Natural look', description: 'Soft daytime shades from your latest scan.' },
  evening: { title: 'Evening look', description: 'Deeper shades from your latest scan.' },
};

export function BestLookScreen(): ReactNode {
  const analysis = useLatestAnalysis();
  const job = useJob('bestLook');
  const generate = useGenerateMutation();
  const [makeupIntensity, setMakeupIntensity] = useState<MakeupIntensity>('natural');
  const [keepHair, setKeepHair] = useState(false);

  if (!analysis) {
    return (
      <ScrollScreen title="Best Look" needsConnection>
        <EmptyState
          illustration={<BestLookIllustration />}
          title="Scan first"
          message="Your best look applies the makeup and hair advice from your scan."
        >
          <ScanButton />
        </EmptyState>
      </ScrollScreen>
    );
  }

  const { title, description } = INTENSITY_DETAILS[makeupIntensity];
  const params = { bestLookAdvice: analysis.bestLookAdvice, makeupIntensity, keepHair };

  function changeIntensity(intensity: MakeupIntensity): void {
    setMakeupIntensity(intensity);
    job.clearProblem();
  }

  function changeKeepHair(isOn: boolean): void {
    setKeepHair(isOn);
    job.clearProblem();
  }

  return (
    <GenerationLayout
      title="Best Look"
      job={job}
      illustration={<BestLookIllustration />}
      button={{
        kind: 'bestLook',
        isBusy: generate.isPending,
        onPress: () =>
          generate.mutate({ kind: 'bestLook', title, sourceAnalysisId: analysis.id, params }),
      }}
    >
      <Text color="textSecondary">{description}</Text>
      <PillTabs labels={INTENSITY_LABELS} value={makeupIntensity} onChange={changeIntensity} />
      <SwitchRow title="Keep my hair" isOn={keepHair} onChange={changeKeepHair} />
    </GenerationLayout>
  );
}
