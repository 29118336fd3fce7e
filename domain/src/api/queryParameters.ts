import { z } from 'zod';
import { latitudeSchema, longitudeSchema } from '../geo/coordinates';

/** A number in a query string. Coercion alone would read an empty value as 0. */
export const queryNumberSchema = z
  .string('expected one number')
  .trim()
  .min(1, 'expected one number')
  .pipe(z.coerce.number<string>('expected one number'));

export const coordinatesQuerySchema = z.object({
  lat: queryNumberSchema.pipe(latitudeSchema),
  lon: queryNumberSchema.pipe(longitudeSchema),
});
