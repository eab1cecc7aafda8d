import type { SelfieAnalysis } from '../../contract/analyze';
import type { Catalog, HairCut } from '../../contract/catalog';
import type { AppliedItem } from '../../contract/generate';
import { HAIR_COLORS } from '../../contract/hairColors';
import type { SalonCard } from '../../contract/salonCard';

export const COLORS = {
  terracotta: { name: 'Terracotta', hex: '#C8603F' },
  olive: { name: 'Olive', hex: '#6B7A3A' },
  teal: { name: 'Teal', hex: '#1F7A78' },
  marigold: { name: 'Marigold', hex: '#E3A52B' },
  cream: { name: 'Cream', hex: '#F3E7CF' },
  icyBlue: { name: 'Icy Blue', hex: '#CFE3F2' },
  fuchsia: { name: 'Fuchsia', hex: '#D0238C' },
  navy: { name: 'Navy', hex: '#1F2A44' },
  black: { name: 'Black', hex: '#151515' },
  lime: { name: 'Lime', hex: '#7FD420' },
  brown: { name: 'Soft Brown', hex: '#5B4030' },
};

function createMeasurement(id: 'forehead' | 'cheeks' | 'jaw', ratio: number, y: number) {
  return { id, ratio, start: { x: -ratio / 2, y }, end: { x: ratio / 2, y } };
}

export const SELFIE_ANALYSIS: SelfieAnalysis = {
  faceShape: 'oval',
  secondaryFaceShape: 'heart',
  undertone: 'warm',
  reasoning:
    'Your face is a third longer than it is wide, with a gently rounded jaw. Your skin leans golden rather than pink.',
  faceShapeDetails: {
    reasoning: 'Your face is a third longer than it is wide, with a gently rounded jaw.',
    isRunnerUpClose: true,
    outline: Array.from({ length: 36 }, (_, index) => ({
      x: Math.round(500 * Math.sin((index * Math.PI) / 18)) / 1000 + 0,
      y: Math.round(660 * Math.cos((index * Math.PI) / 18)) / 1000 + 0,
    })),
    measurements: [
      { id: 'length', ratio: 1.32, start: { x: 0, y: -0.66 }, end: { x: 0, y: 0.66 } },
      createMeasurement('forehead', 0.84, -0.36),
      createMeasurement('cheeks', 1, 0),
      createMeasurement('jaw', 0.8, 0.39),
    ],
  },
  faceBounds: { x: 0.28, y: 0.17, width: 0.44, height: 0.48 },
  undertoneDetails: {
    reasoning: 'Your skin leans golden rather than pink.',
    skinHex: '#C99672',
    uncertaintyReason: null,
  },
  bestColors: [COLORS.terracotta, COLORS.olive, COLORS.teal, COLORS.marigold, COLORS.cream],
  cautionColors: [COLORS.icyBlue, COLORS.fuchsia],
  makeupTips: {
    brows: 'Brush your brows into a soft arch.',
    eyes: 'Blend olive up toward the temples.',
    lips: 'Terracotta suits you by day.',
    cheeks: 'Sweep color along the cheekbones.',
    base: 'Choose a sheer satin finish.',
  },
  glowLevel: 72,
  glowFactors: [
    { id: 'lighting', label: 'Lighting', score: 85 },
    { id: 'shine', label: 'Shine', score: 78 },
    { id: 'underEye', label: 'Under-eye', score: 55 },
    { id: 'brows', label: 'Brows', score: 64 },
    { id: 'hair', label: 'Hair', score: 70 },
    { id: 'color', label: 'Color worn', score: 60 },
  ],
  steps: [
    { id: 'underEye', text: 'Brighten under your eyes' },
    { id: 'color', text: 'Wear terracotta near your face' },
    { id: 'brows', text: 'Define your brows' },
    { id: 'hair', text: 'Smooth flyaways' },
  ],
  bestLookAdvice: {
    base: { finish: 'satin' },
    brows: { color: COLORS.brown, shape: 'softArch' },
    eyes: { shadowColor: COLORS.olive, linerColor: COLORS.brown, placement: 'lifted' },
    cheeks: { color: COLORS.terracotta, placement: 'cheekbones' },
    lips: { naturalColor: COLORS.terracotta, eveningColor: COLORS.brown },
    hair: { faceShape: 'oval', colorId: 'chestnut' },
  },
};

function createCut(name: string, changes: Partial<HairCut>): HairCut {
  return {
    id: name.toLowerCase().replaceAll(' ', '-'),
    name,
    category: 'faceMatch',
    shapes: ['oval'],
    reasons: { oval: 'It follows your even proportions.' },
    length: 'short',
    texture: 'straight',
    isBarberCut: false,
    ...changes,
  };
}

export const CATALOG: Catalog = {
  colors: HAIR_COLORS,
  cuts: [
    createCut('French Bob', {}),
    createCut('Long Layers', { length: 'long', texture: 'wavy' }),
    createCut('Quiff', { shapes: ['round'], reasons: {}, isBarberCut: true }),
    createCut('Wolf Cut', { category: 'weekly', shapes: ['square'], reasons: {} }),
    createCut('Box Braids', { category: 'trending', length: 'long', texture: 'coily' }),
  ],
};

export const SALON_CARD: SalonCard = {
  cut: {
    name: 'French Bob',
    lengths: [
      { area: 'Top', lengthCm: 24 },
      { area: 'Nape', lengthCm: 6 },
    ],
    layers: 'One length',
    bangs: 'Blunt, at the brows',
    texture: 'Straight',
    upkeep: 'Trim every 6 weeks',
  },
  color: {
    name: 'Copper',
    hex: '#96512E',
    level: 7,
    tone: 'Copper gold',
    currentLevel: 3,
    needsLightening: true,
    upkeep: 'Gloss every 5 weeks',
  },
};

export const APPLIED_ITEMS: AppliedItem[] = [
  { area: 'lips', description: 'A sheer tint, pressed in', colors: [COLORS.terracotta] },
  { area: 'brows', description: 'Brushed into a soft arch', colors: [COLORS.brown] },
];
