import type { ReactNode } from 'react';
import type { GeneratedResult } from '../../domain/entities';
import { GENERATION_LABELS } from '../../domain/history';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { Grid } from '../../components/Grid';
import { CARD_IMAGE_PROPS, PhotoCard } from '../../components/PhotoCard';
import { StoredImage } from '../../components/StoredImage';

export function ResultGrid({ results }: { results: GeneratedResult[] }): ReactNode {
  const navigation = useAppNavigation();
  return (
    <Grid>
      {results.map(({ id, title, kind, thumbnailPath }) => (
        <PhotoCard
          key={id}
          title={title}
          subtitle={GENERATION_LABELS[kind]}
          aspectRatio={3 / 4}
          onPress={() => navigation.navigate('Result', { resultId: id })}
        >
          <StoredImage path={thumbnailPath} {...CARD_IMAGE_PROPS} />
        </PhotoCard>
      ))}
    </Grid>
  );
}
