import type { SceneLocationLabel } from '../../../../../contract/scene';
import type { Season } from '../../../catalog/Cut';
import type { TimeOfDay, Weather } from '../SceneRequest';

// Each value is a comma-separated list of singular, lowercase terms without accents. Emoji arrive as their names.

/** Terms that name the location itself. */
export const LOCATION_NAMES: Record<SceneLocationLabel, string> = {
  Café: 'cafe, caffe, coffee shop, coffee house, coffeeshop, coffeehouse, coffee bar, espresso bar, cafeteria, bakery, tea room, tearoom, tea house, patisserie',
  Seaside:
    'seaside, sea, beach, ocean, coast, coastline, coastal, seashore, seafront, beachfront, island, bay, playa, plage',
  'City street':
    'street, avenue, boulevard, downtown, sidewalk, alley, crosswalk, old town, time square',
  Rooftop: 'rooftop, roof, roof garden, terrace, balcony, skyline, penthouse',
  Park: 'park, lawn, meadow, countryside, parque',
  Garden: 'garden, backyard, flower field, flowerbed, botanical, orchard, jardin',
  Forest: 'forest, the wood, woodland, jungle, rainforest, grove',
  Mountains:
    'mountain, mount, mountaintop, alp, alpine, summit, hill, highland, valley, national park, himalaya, dolomite',
  Lake: 'lake, lakeside, lakefront, pond, loch, river, riverside, fjord, lagoon',
  Desert: 'desert, dune, sahara, mojave, outback',
  Snow: 'ski, skiing, ski slope, arctic, snowfield, winter wonderland',
  Library: 'library, bookstore, bookshop, book shop, book store, reading room',
  Office:
    'office, workplace, workspace, coworking, boardroom, meeting room, conference room, at work',
  Studio: 'studio, plain wall, plain background, solid background',
  'Living room': 'living room, livingroom, lounge, sitting room, family room, at home, apartment',
  Restaurant:
    'restaurant, bistro, diner, brasserie, trattoria, pizzeria, steakhouse, bar, pub, dining room',
};

/** Terms that imply a location when the description names none. */
export const LOCATION_HINTS: Record<SceneLocationLabel, string> = {
  Café: 'coffee, latte, cappuccino, espresso, croissant, brunch, tea',
  Seaside: 'wave, surf, shore, sand, tropical, palm tree',
  'City street':
    'city, cityscape, urban, town, new york, nyc, london, paris, tokyo, night with star',
  Rooftop: 'skyscraper, city view',
  Park: 'tree, grass, picnic, bench, nature, outdoor, outside, field, cherry blossom',
  Garden: 'flower, rose, tulip, sunflower, blossom, bouquet, hibiscus',
  Forest: 'wood, evergreen, pine, fern',
  Mountains: 'hike, hiking, peak',
  Lake: 'by the water, canoe',
  Desert: 'cactus, canyon',
  Snow: 'snow, snowy, snowing, snowflake, snowman, winter',
  Library: 'book, bookshelf, bookcase',
  Office: 'desk, corporate, business, briefcase',
  Studio: 'backdrop, background, headshot, wall, professional, linkedin',
  'Living room': 'sofa, couch, home',
  Restaurant: 'dinner, dining, cutlery, wine, candlelit, cocktail',
};

/** Places that we cannot draw, under the nearest location that we can. */
export const UNSUPPORTED_PLACES: Partial<Record<SceneLocationLabel, string>> = {
  Café: 'kitchen, market, mall, supermarket',
  Seaside: 'pool, yacht, boat, cruise, underwater, under the sea, harbor, pier, reef',
  'City street':
    'car park, parking, subway, station, airport, bridge, highway, eiffel tower, car, train',
  Rooftop: 'space, on the moon, mars, planet, airplane, plane, galaxy',
  Park: 'amusement park, theme park, water park, skate park, stadium, zoo, farm, golf, football, tennis, playground',
  Garden: 'castle, palace, vineyard, greenhouse, temple, wedding',
  Forest: 'waterfall, cave, cabin',
  Mountains: 'volcano, cliff',
  Desert: 'pyramid, safari',
  Library: 'museum, school, classroom, church, university, gallery',
  Office: 'post office, hospital, laboratory, factory',
  Studio:
    'gym, yoga studio, dance studio, recording studio, stage, red carpet, brick wall, graffiti',
  'Living room': 'bedroom, bathroom, hotel, fireplace',
  Restaurant: 'nightclub, club, casino, concert',
};

export const TIME_TERMS: Record<TimeOfDay, string> = {
  morning: 'morning, sunrise, dawn, breakfast',
  day: 'daytime, daylight, by day, noon, midday, afternoon, sunny, sunshine, lunch',
  sunset: 'sunset, sundown, golden hour, dusk, evening, twilight',
  night:
    'night, nite, nighttime, midnight, moon, moonlight, moonlit, starry, after dark, neon, city light',
};

export const SEASON_TERMS: Record<Season, string> = {
  spring: 'spring, springtime, blossom, sakura',
  summer: 'summer, summertime',
  autumn: 'autumn, autumnal, fall, fallen leaf, maple leaf',
  winter: 'winter, wintry, christmas, frozen',
};

export const WEATHER_TERMS: Record<Weather, string> = {
  clear: 'sunny, sunshine, clear, blue sky',
  cloudy: 'cloudy, overcast, moody, gray sky, grey sky, cloud',
  rain: 'rain, rainy, raining, drizzle, storm, stormy, cloud with rain',
  snow: 'snow, snowy, snowing, snowfall, snowflake, blizzard, cloud with snow',
  fog: 'fog, foggy, mist, misty, hazy',
};

/** Keyed by the accent color. */
export const COLOR_TERMS: Record<string, string> = {
  '#B83232': 'red, crimson, scarlet',
  '#6E1F2A': 'burgundy, maroon',
  '#D9803A': 'orange, terracotta, rust',
  '#EDB296': 'peach, coral',
  '#E3BC45': 'yellow, mustard, gold',
  '#3F7A52': 'green, emerald, olive, forest green',
  '#A3BFA5': 'sage, mint',
  '#2A8A8A': 'teal, turquoise, aqua, sea green',
  '#3F6FB5': 'blue, cobalt, ocean blue',
  '#A5C8E8': 'light blue, baby blue, sky blue',
  '#22325A': 'navy, dark blue',
  '#7A52A8': 'purple, violet',
  '#BBA5DB': 'lavender, lilac',
  '#EA9AB5': 'pink, blush',
  '#D6B9A0': 'beige, nude, tan, cream',
  '#7A5236': 'brown',
  '#F4F2EE': 'white',
  '#8F9296': 'gray, grey, silver',
  '#242426': 'black, charcoal',
};
