import { upperFirst } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import {
  getSceneLength,
  MAX_SCENE_LENGTH,
  SCENE_LOCATION_LABELS,
  sceneSchema,
} from '../../../contract/scene';
import { Chip } from '../../components/Chip';
import { GenerationLayout } from '../../components/GenerationLayout';
import { HorizontalList } from '../../components/HorizontalList';
import { ProfilePhotoIllustration } from '../../components/illustrations/illustrations';
import { TextField } from '../../components/TextField';
import { useGenerateMutation } from '../../hooks/useGenerateMutation';
import { useJob } from '../../hooks/useJob';
import { LocationPicker } from './LocationPicker';

export function ProfilePhotosScreen(): ReactNode {
  const job = useJob('profile');
  const generate = useGenerateMutation();
  /** Null while the description applies. Choosing a chip keeps the typed text. */
  const [chosenLocation, setChosenLocation] = useState<string | null>(SCENE_LOCATION_LABELS[0]);
  const [description, setDescription] = useState('');

  const scene = chosenLocation ?? description.trim();
  const descriptionLength = getSceneLength(description);
  const suggestions = job.problem?.suggestions;

  function chooseLocation(location: string | null): void {
    setChosenLocation(location);
    job.clearProblem();
  }

  function changeDescription(text: string): void {
    setDescription(text);
    chooseLocation(null);
  }

  return (
    <GenerationLayout
      title="Profile Photos"
      job={job}
      illustration={<ProfilePhotoIllustration />}
      button={{
        kind: 'profile',
        isDisabled: !sceneSchema.safeParse(scene).success,
        isBusy: generate.isPending,
        onPress: () =>
          generate.mutate({
            kind: 'profile',
            title: upperFirst(scene),
            sourceAnalysisId: null,
            params: { scene },
          }),
      }}
    >
      {suggestions ? (
        <HorizontalList>
          {suggestions.map(suggestion => (
            <Chip
              key={suggestion}
              label={suggestion}
              isSelected={false}
              onPress={() => changeDescription(suggestion)}
            />
          ))}
        </HorizontalList>
      ) : (
        <LocationPicker selectedLocation={chosenLocation} onSelect={chooseLocation} />
      )}
      <TextField
        label="Or describe a scene"
        placeholder="A rooftop at sunset in autumn"
        multiline
        value={description}
        detail={`${descriptionLength}/${MAX_SCENE_LENGTH}`}
        error={
          descriptionLength > MAX_SCENE_LENGTH
            ? `Use at most ${MAX_SCENE_LENGTH} characters.`
            : undefined
        }
        onChangeText={changeDescription}
        onFocus={() => description && setChosenLocation(null)}
      />
    </GenerationLayout>
  );
}
