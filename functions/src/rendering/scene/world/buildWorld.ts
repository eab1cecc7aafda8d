import type { SceneLocationLabel } from '../../../../../contract/scene';
import type { Season } from '../../../catalog/Cut';
import { lerp } from '../../../imaging/math';
import type { Random } from '../../../imaging/random';
import type { Conditions, SceneRequest } from '../SceneRequest';
import { createAtmosphere } from './atmosphere';
import { INDOOR_LOCATIONS } from './indoorLocations';
import { type Location, type Placement, PROP_BUILDERS, type Room } from './Location';
import { OUTDOOR_LOCATIONS } from './outdoorLocations';
import { PropBuilder, type PropContext, WOOD_HEXES } from './PropBuilder';
import { CAMERA_HEIGHT_M, parseLinearColor, scaleColor, type World } from './World';

export const LOCATIONS: Record<SceneLocationLabel, Location> = {
  ...INDOOR_LOCATIONS,
  ...OUTDOOR_LOCATIONS,
};

const GRASS_HEXES: Record<Season, string> = {
  spring: '#86A356',
  summer: '#788F4A',
  autumn: '#A08A42',
  winter: '#EEF2F8',
};
const WINDOW_SPACING_M = 1.9;
const WINDOW_SILL_M = 0.85;
const ROOM_AMBIENT_HEX = '#F4F0EC';
const PRECIPITATION_COUNT = 90;

export function resolveConditions({ location, time, season, weather }: SceneRequest): Conditions {
  const { defaults } = LOCATIONS[location];
  return {
    time: time ?? defaults?.time ?? 'day',
    season: defaults?.season ?? season ?? (weather === 'snow' ? 'winter' : 'summer'),
    weather: weather ?? defaults?.weather ?? 'clear',
  };
}

function buildRoom(
  builder: PropBuilder,
  { halfWidthM, depthM, heightM, wallHex, hasBeams }: Room,
): void {
  const [widthM, lengthM] = [2 * halfWidthM + 0.2, 2 * depthM];
  builder.addBox([0, 0, depthM + 0.05], [widthM, heightM, 0.1], wallHex);
  builder.addBox([halfWidthM, 0, 0], [0.1, heightM, lengthM], wallHex);
  builder.addBox([0, heightM, depthM / 2 - 1], [widthM, 0.1, depthM + 2], wallHex);
  builder.addBox([-halfWidthM, 0, 0], [0.1, WINDOW_SILL_M, lengthM], wallHex);
  builder.addBox([-halfWidthM, heightM - 0.4, 0], [0.1, 0.4, lengthM], wallHex);
  for (let z = depthM; z > 0; z -= WINDOW_SPACING_M) {
    builder.addBox([-halfWidthM, 0, z], [0.1, heightM, 0.35], wallHex);
    if (hasBeams) builder.addBox([0, heightM - 0.2, z], [widthM, 0.2, 0.2], WOOD_HEXES[1]);
  }
}

function placeProps(
  context: PropContext,
  { prop, from, to = from, count = 1, isScattered }: Placement,
): void {
  const { random } = context;
  for (let index = 0; index < count; index++) {
    const [x, z] = from.map((start, axis) =>
      lerp(start, to[axis], isScattered ? random.uniform() : index / Math.max(1, count - 1)),
    );
    PROP_BUILDERS[prop](new PropBuilder(context, [x, 0, z]));
  }
}

/** Snowflakes and raindrops near the camera appear as faint discs. */
function addPrecipitation(builder: PropBuilder, intensity: number): void {
  for (let count = 0; count < PRECIPITATION_COUNT; count++) {
    const z = builder.getUniform(1.2, 3);
    builder.addLight(
      [
        z * builder.getUniform(-0.55, 0.55),
        CAMERA_HEIGHT_M + z * builder.getUniform(-0.4, 0.55),
        z,
      ],
      '#F2F6FF',
      intensity,
    );
  }
}

export function buildWorld(
  location: Location,
  conditions: Conditions,
  accentHex: string,
  random: Random,
): World {
  const { groundHex, shore, ridges = [], room, placements } = location;
  const atmosphere = createAtmosphere(conditions);
  const hasSeasonalGround = groundHex === 'grass' || (conditions.weather === 'snow' && !room);
  const world: World = {
    solids: [],
    lights: [],
    ground: {
      albedo: parseLinearColor(hasSeasonalGround ? GRASS_HEXES[conditions.season] : groundHex, 0.8),
      shore,
    },
    ridges: ridges.map(ridge => ({
      ...ridge,
      hasSnow: ridge.hasSnow || conditions.season === 'winter',
    })),
    atmosphere,
    ambient: room
      ? parseLinearColor(ROOM_AMBIENT_HEX, conditions.time === 'night' ? 0.05 : 0.2)
      : scaleColor(atmosphere.horizon, 0.4),
  };
  const context = { world, conditions, accentHex, random };
  const builder = new PropBuilder(context, [0, 0, 0]);
  if (room) buildRoom(builder, room);
  else if (conditions.weather === 'snow') addPrecipitation(builder, 0.4);
  else if (conditions.weather === 'rain') addPrecipitation(builder, 0.07);
  for (const placement of placements) placeProps(context, placement);
  return world;
}
