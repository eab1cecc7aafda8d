import type { SceneLocationLabel } from '../../../contract/scene';

/** scripts/generateScenePictures.ts renders the files. */
export const SCENE_PICTURES: Record<SceneLocationLabel, number> = {
  Café: require('./cafe.webp'),
  Seaside: require('./seaside.webp'),
  'City street': require('./city-street.webp'),
  Rooftop: require('./rooftop.webp'),
  Park: require('./park.webp'),
  Garden: require('./garden.webp'),
  Forest: require('./forest.webp'),
  Mountains: require('./mountains.webp'),
  Lake: require('./lake.webp'),
  Desert: require('./desert.webp'),
  Snow: require('./snow.webp'),
  Library: require('./library.webp'),
  Office: require('./office.webp'),
  Studio: require('./studio.webp'),
  'Living room': require('./living-room.webp'),
  Restaurant: require('./restaurant.webp'),
};
