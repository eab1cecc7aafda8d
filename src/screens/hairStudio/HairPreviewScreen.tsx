import type { ReactNode } from 'react';
import { GenerationLayout } from '../../components/GenerationLayout';
import { HairIllustration } from '../../components/illustrations/illustrations';
import { useGenerateMutation } from '../../hooks/useGenerateMutation';
import { useJob } from '../../hooks/useJob';
import type { ScreenProps } from '../../navigation/routes';

/** Shows the progress of the job that Hair Studio started, and the remedy if it fails. */
export function HairPreviewScreen({ route }: ScreenProps<'HairPreview'>): ReactNode {
  const { generation } = route.params;
  const job = useJob('hair');
  const generate = useGenerateMutation();
  return (
    <GenerationLayout
      title={generation.title}
      job={job}
      illustration={<HairIllustration />}
      button={{
        kind: 'hair',
        isBusy: generate.isPending,
        onPress: () => generate.mutate(generation),
      }}
    />
  );
}
