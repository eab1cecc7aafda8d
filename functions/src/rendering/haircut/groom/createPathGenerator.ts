import type { Groom } from '../../../catalog/Cut';
import type { Head } from '../head';
import { createCombedGenerator } from './combed';
import { createDrapedGenerator } from './draped';
import type { PathGenerator } from './path';
import { createRadialGenerator } from './radial';

export function createPathGenerator(head: Head, groom: Groom): PathGenerator {
  switch (groom.generator) {
    case 'draped':
      return createDrapedGenerator(head, groom);
    case 'combed':
      return createCombedGenerator(head, groom);
    case 'radial':
      return createRadialGenerator(head, groom);
  }
}
