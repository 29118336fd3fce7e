// The astronomy entry points. Every other module is imported by its path, such
// as '@earthshine/domain/forecast/score', which keeps server-only code out of
// the phone bundle.
export { getHorizontalPosition } from './astronomy/horizontalPosition';
export { listSunMoonEvents } from './astronomy/sunMoonEvents';
