import { ApiError } from '../../../contract/errors';
import type { Cut } from './Cut';
import { BARBER_CUTS } from './cuts/barberCuts';
import { BOBS } from './cuts/bobs';
import { COILY_CUTS } from './cuts/coilyCuts';
import { LAYERED_CUTS } from './cuts/layeredCuts';
import { LONG_CUTS } from './cuts/longCuts';
import { PIXIES } from './cuts/pixies';

export const ALL_CUTS: Cut[] = [
  ...BOBS,
  ...LAYERED_CUTS,
  ...LONG_CUTS,
  ...PIXIES,
  ...BARBER_CUTS,
  ...COILY_CUTS,
];

export function getCut(cutId: string): Cut {
  const cut = ALL_CUTS.find(({ id }) => id === cutId);
  if (!cut) throw new ApiError('invalid_request', 'params.cutId is not in the catalog');
  return cut;
}
