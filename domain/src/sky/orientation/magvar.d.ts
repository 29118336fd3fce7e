declare module 'magvar' {
  /** Returns the WMM2025 magnetic declination in degrees, positive to the east. */
  export function magvar(
    lat: number,
    lon: number,
    altitudeKm: number,
    date: Date,
  ): number;
}
