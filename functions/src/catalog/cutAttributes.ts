import type { HairLength, HairTexture } from '../../../contract/catalog';
import type { Cut, TextureId } from './Cut';

const MIN_LONG_LENGTH_CM = 42;

export const TEXTURE_FAMILIES: Record<TextureId, HairTexture> = {
  sleek: 'straight',
  straight: 'straight',
  tousled: 'wavy',
  wavy: 'wavy',
  setWaves: 'wavy',
  curly: 'curly',
  coily: 'coily',
  braids: 'coily',
  twists: 'coily',
  locs: 'coily',
};

export function getCutLength({ groom }: Cut): HairLength {
  if (groom.generator !== 'draped') return 'short';
  return groom.lengthCm < MIN_LONG_LENGTH_CM ? 'medium' : 'long';
}
