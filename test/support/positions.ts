export const BRISTOL = { lat: 51.45, lon: -2.6 };
export const LONDON = { lat: 51.51, lon: -0.13 };
export const LOS_ANGELES = { lat: 34.05, lon: -118.24 };
export const MINNEAPOLIS = { lat: 44.98, lon: -93.27 };
export const TROMSO = { lat: 69.65, lon: 18.96 };
/** Open ocean: a dark sky with no town or catalog site within 1,000 km. */
export const SOUTH_PACIFIC = { lat: -40, lon: -130 };
