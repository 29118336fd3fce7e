import { z } from 'zod';
import { isUrl, resolveLocation } from './sources/location';
import { expandTemplate, isTemplate } from './sources/templateSource';

function isSupportedLocation(location: string): boolean {
  if (!isUrl(location)) {
    return !location.includes('://');
  }
  const url = URL.parse(location);
  return url !== null && !url.username && !url.password;
}

export const locationSchema = z
  .string()
  .trim()
  .min(1)
  .refine(
    isSupportedLocation,
    'expected a path, or an http or https URL without a user name or password',
  )
  .transform(resolveLocation);

export const weatherSourceSchema = locationSchema
  .refine(
    (source) => !/[{}]/.test(expandTemplate(source, 0, 0)),
    'unknown placeholder; expected {runDate}, {runHour} or {forecastHour}',
  )
  .refine(
    (source) => isTemplate(source) || !(isUrl(source) || source.includes('{')),
    'a URL or template must contain {forecastHour}',
  );

export const weatherSettingsSchema = z.object({
  WEATHER_SOURCE: weatherSourceSchema.optional(),
  KP_SOURCE: locationSchema.optional(),
});
export type WeatherSettings = z.infer<typeof weatherSettingsSchema>;
