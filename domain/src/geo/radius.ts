import { z } from 'zod';

export const MIN_RADIUS_KM = 50;
export const MAX_RADIUS_KM = 1000;
export const DEFAULT_RADIUS_KM = 300;

export const radiusKmSchema = z.int().min(MIN_RADIUS_KM).max(MAX_RADIUS_KM);
