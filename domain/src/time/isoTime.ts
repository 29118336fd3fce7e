import { z } from 'zod';

export const isoTimeSchema = z.iso.datetime({ offset: true });

export function toIsoTime(time: number): string {
  return new Date(time).toISOString();
}
