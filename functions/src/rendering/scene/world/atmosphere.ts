import { vec3 } from 'gl-matrix';
import { getLuminance, type Rgb } from '../../../imaging/color';
import { createVector } from '../../../imaging/vector';
import type { Conditions } from '../SceneRequest';
import { type Atmosphere, mixColors, parseLinearColor, scaleColor } from './World';

const SKIES = {
  morning: {
    zenith: '#86AEE0',
    horizon: '#EADFD8',
    glow: '#FFEBCB',
    cloud: '#FFF1E4',
    sun: '#FFE2B8',
    sunGain: 2.4,
    sunHeight: 0.38,
  },
  day: {
    zenith: '#5F97E0',
    horizon: '#C9DEF2',
    glow: '#E6EFF8',
    cloud: '#FFFFFF',
    sun: '#FFF4E2',
    sunGain: 2.5,
    sunHeight: 0.85,
  },
  sunset: {
    zenith: '#6F7FB4',
    horizon: '#F0AC8C',
    glow: '#FFCB85',
    cloud: '#FFBFA0',
    sun: '#FFAE62',
    sunGain: 3,
    sunHeight: 0.22,
  },
  night: {
    zenith: '#14204A',
    horizon: '#3A4874',
    glow: '#5A5580',
    cloud: '#434B70',
    sun: '#8FA6DC',
    sunGain: 0.22,
    sunHeight: 0.8,
  },
};

const WEATHERS = {
  clear: { cloudCover: 0.42, overcast: 0, visibilityM: 700 },
  cloudy: { cloudCover: 0.85, overcast: 0.75, visibilityM: 400 },
  rain: { cloudCover: 0.9, overcast: 0.92, visibilityM: 140 },
  snow: { cloudCover: 0.75, overcast: 0.55, visibilityM: 150 },
  fog: { cloudCover: 0.9, overcast: 0.8, visibilityM: 40 },
};
const OVERCAST_TINT: Rgb = [0.93, 1, 1.12];

export function createAtmosphere({ time, weather }: Conditions): Atmosphere {
  const sky = SKIES[time];
  const { cloudCover, overcast, visibilityM } = WEATHERS[weather];
  const getSkyColor = (hex: string, gain = 1): Rgb => {
    const color = parseLinearColor(hex, gain);
    return mixColors(
      color,
      scaleColor(OVERCAST_TINT, 1.15 * getLuminance(...color)),
      time === 'day' ? overcast : 0.55 * overcast,
    );
  };
  const sunDirection = createVector();
  vec3.normalize(sunDirection, [-0.85, sky.sunHeight, -0.3]);
  return {
    zenith: getSkyColor(sky.zenith),
    horizon: getSkyColor(sky.horizon),
    glow: getSkyColor(sky.glow, 1.5),
    cloud: getSkyColor(sky.cloud, 1.3 - 0.55 * overcast),
    cloudCover,
    sun: parseLinearColor(sky.sun, sky.sunGain * (1 - 0.85 * overcast)),
    sunDirection,
    visibilityM,
  };
}
