import type { SceneLocationLabel } from '../../../../contract/scene';
import type { Season } from '../../catalog/Cut';

export type TimeOfDay = 'morning' | 'day' | 'sunset' | 'night';
export type Weather = 'clear' | 'cloudy' | 'rain' | 'snow' | 'fog';

export interface Conditions {
  time: TimeOfDay;
  season: Season;
  weather: Weather;
}

/** What a description asks for. The location decides whatever it leaves open. */
export interface SceneRequest extends Partial<Conditions> {
  location: SceneLocationLabel;
  accentHex?: string;
}
