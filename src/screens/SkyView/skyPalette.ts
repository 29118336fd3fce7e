// The fixed colors of the sky drawing. Red light adapts or replaces each.
import type {
  LabelKind,
  PaintName,
} from '@earthshine/domain/sky/frame/frameTypes';
import { DARK_COLORS } from '../../theme/colors';

export const SKY_GRADIENT = ['#08081F', '#0D0D2E', '#1B1F4B'];
export const EDGE_PANEL_COLOR = '#090914';

export const PAINTS: Record<PaintName, { color: string; opacity?: number }> = {
  blueStar: { color: '#CFE0FF' },
  whiteStar: { color: '#F4F6FF' },
  yellowStar: { color: '#FFEDC2' },
  orangeStar: { color: '#FFBE85' },
  milkyWay: { color: '#B4BEFF', opacity: 0.055 },
  constellation: { color: '#7A9FD4', opacity: 0.6 },
  deepSky: { color: '#9AD6C3', opacity: 0.8 },
  glow: { color: '#FFF1D6' },
  sun: { color: '#FFD700' },
  planet: { color: '#FFE2A0' },
  mars: { color: '#FF9D70' },
  moonLit: { color: '#FBF3DF' },
  moonUnlit: { color: '#34364F' },
  ground: { color: '#131110' },
  horizon: { color: DARK_COLORS.primaryButton },
  guide: { color: DARK_COLORS.link },
};

export const LABEL_COLORS: Record<LabelKind, string> = {
  solarSystem: '#FFE2A0',
  star: '#DCE4F7',
  constellation: '#8FB0E0',
  deepSky: '#9AD6C3',
  radiant: DARK_COLORS.link,
  compass: DARK_COLORS.link,
  rising: DARK_COLORS.text,
};
