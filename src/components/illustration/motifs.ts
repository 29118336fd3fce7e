// The motifs that several scenes share. See `Motif` for the format.
import { mirrorMotif, repeatMotif, repeatRadially } from './paths';

/** A circle of radius 1. */
export const DOT = 'M-1,0 C-1,-1.33 1,-1.33 1,0 C1,1.33 -1,1.33 -1,0Z';
export const SPARKLE =
  'M0,-5 Q0.5,-0.5 5,0 Q0.5,0.5 0,5 Q-0.5,0.5 -5,0 Q-0.5,-0.5 0,-5Z';
export const RIPPLE = 'M-10,0 Q0,-1.1 10,0 Q0,1.1 -10,0Z';
export const CLOUD =
  'M-34,0 Q-30,-4 -21,-4 C-20,-10 -12,-11 -9,-8 C-6,-17 9,-16 11,-7 Q18,-10 22,-4 Q32,-4 36,0Z';
export const PINE =
  'M0,-24 L3,-17 L1.7,-17 L5,-10 L3,-10 L7,-3 L0.8,-3.5 L0.8,3 L-0.8,3 L-0.8,-3.5 L-7,-3 L-3,-10 L-5,-10 L-1.7,-17 L-3,-17Z';
export const GRASS =
  'M-2,0 Q-3,-7 -8,-12 Q-2,-9 -0.6,-3 Q-1,-11 1,-18 Q1,-10 1.2,-4 Q3,-10 8,-13 Q3,-7 2.5,0Z';
export const REED =
  'M-0.5,0 L-0.4,-26 C-2.2,-26 -2.2,-36 -0.3,-36 L0,-41 L0.3,-36 C2.2,-36 2.2,-26 0.4,-26 L0.5,-6 Q3,-19 10,-25 Q4,-15 2,0Z M-2,0 Q-3,-12 -8,-20 Q-2,-14 0,0Z';
export const DISTANT_BIRD = mirrorMotif('M0,-0.4 Q3,-4 8,-2 Q3,-2 0,1.4Z');
export const FLOWER = repeatRadially('M0,0 C-4.5,-6 4.5,-6 0,0Z', 5);
export const FISH =
  'M12,0 Q8,-4 2,-4 L-2,-6.5 L-2,-3.5 L-9,-1 L-14,-5 L-12,0 L-14,5 L-9,1 L-3,3.2 L-3,5.5 L0,3.8 Q8,4 12,0Z';
/** The sunlit right edge of a moon of radius 25. */
export const CRESCENT =
  'M0,-25 C13.8,-25 25,-13.8 25,0 C25,13.8 13.8,25 0,25 C20,17 20,-17 0,-25Z';
/** The dark plains on a moon of radius 29. */
export const LUNAR_MARIA =
  'M-21,-9 C-18,-20 -5,-22 -3,-14 C-1,-8 -8,-6 -6,0 C-2,6 -5,13 -11,11 C-14,5 -24,4 -21,-9Z M2,-15 C7,-20 13,-14 12,-9 C19,-7 17,-1 20,4 C20,11 14,9 13,4 C7,5 5,-1 6,-5 C1,-6 0,-11 2,-15Z' +
  repeatMotif(DOT, [
    [21, -10, 3],
    [-1, 20, 2.4],
    [9, 16, 1.5],
    [-12, 18, 1.2],
  ]);

export const PEAK =
  'M-70,50 L-38,24 L-30,26 L-16,11 L-11,10 L0,0 L13,14 L19,14 L36,30 L43,30 L70,50Z';
export const PEAK_SNOW =
  'M0,0 L13,14 L19,14 L27,21.5 L17,20 L14,26 L6,19 L0,27 L-6,18 L-15,24 L-14,17 L-24,19.6 L-16,11 L-11,10Z';
export const PEAK_SHADOW =
  'M0,0 L13,14 L19,14 L36,30 L43,30 L70,50 L14,50 L2,34 L6,25 L-2,13Z';

/** A circle of radius 1 with a scalloped edge. */
export const PUFF = repeatRadially(
  'M0,0 L-0.32,-0.8 C-0.3,-1.12 0.3,-1.12 0.32,-0.8Z',
  9,
);
export const TREE_TRUNK =
  'M-2.5,0 Q-0.5,-8 -2,-13 L-12,-22 L-11,-23 L-1,-17 L0,-28 L1.5,-28 L1.6,-16 L11,-23 L12,-22 L2,-12 Q1.5,-6 3.5,0Z';
export const TREE_CROWN = repeatMotif(PUFF, [
  [-16, -25, 9],
  [-8, -33, 11],
  [6, -34, 12],
  [17, -25, 9],
  [0, -27, 8],
]);
export const TREE_HIGHLIGHT = repeatMotif(PUFF, [
  [-17, -28, 5.5],
  [-8, -37, 7],
  [5, -39, 7],
  [15, -28, 4.5],
]);

/** Its stalk is at the origin and its tip points up. */
export const LEAF = 'M0,0 C-7,-5 -6,-15 0,-23 C6,-15 7,-5 0,0Z';
export const ACACIA =
  'M-2.5,0 Q0,-10 -2,-17 L-19,-31 C-26,-30 -36,-30 -42,-32 Q-38,-37 -28,-37 Q-22,-43 -10,-42 Q0,-47 11,-43 Q24,-44 29,-39 Q39,-39 43,-34 C36,-31 28,-32 21,-32 L2.5,-16 Q1.5,-8 3,0Z M-15,-31.5 L-1.4,-21 L-3,-33Z M-1,-33 L1.4,-20 L17,-32.4Z';
/** In scene coordinates, from the top of the canvas to its bottom. */
export const FOREST_TRUNKS =
  'M30,-50 L44,-50 L47,120 L26,120Z M84,-50 L90,-50 L92,120 L82,120Z M270,-50 L277,-50 L279,120 L268,120Z M326,-50 L342,-50 L346,120 L323,120Z';
/** Underwater light, in scene coordinates. */
export const SUNBEAMS =
  'M120,-50 L146,-50 L96,110 L40,110Z M176,-50 L192,-50 L190,110 L146,110Z M224,-50 L246,-50 L310,110 L250,110Z';
