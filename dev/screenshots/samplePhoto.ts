import sharp from 'sharp';

/** Draws a JPEG image of a glow over hills, in place of a photograph. */
export function drawSamplePhoto(
  skyColor: string,
  glowColor: string,
): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900" viewBox="0 0 120 90">
    <filter id="blur"><feGaussianBlur stdDeviation="4"/></filter>
    <rect width="120" height="90" fill="${skyColor}"/>
    <path d="M-20 62Q25 8 62 36T140 8V34Q90 70 60 52T-20 74Z" fill="${glowColor}" filter="url(#blur)"/>
    <path d="M0 72L18 61 33 69 55 56 80 71 99 63 120 72V90H0Z" fill="#0A1018"/>
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}
