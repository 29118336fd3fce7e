import { z } from 'zod';
import { coordinatesSchema } from '../geo/coordinates';
import { createUserTextSchema } from '../sync/userText';

export const MAX_PLACE_COUNT = 500;
export const MAX_PLACE_NAME_LENGTH = 60;

export const placeNameSchema = z
  .string()
  .trim()
  .min(1, 'expected at least 1 character')
  .pipe(createUserTextSchema(MAX_PLACE_NAME_LENGTH));

/** The content of `PUT /saved-places/:id`. */
export const savedPlaceFieldsSchema = z.strictObject({
  name: placeNameSchema,
  ...coordinatesSchema.shape,
});
export type SavedPlaceFields = z.infer<typeof savedPlaceFieldsSchema>;
