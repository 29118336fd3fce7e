import { type ReactNode, useEffect } from 'react';
import type { CameraViewProps } from '../../../src/services/skyServices';
import { PreviewGradient } from '../core/PreviewGradient';

const FOCAL_LENGTH_MM = 26;
const DUSK_COLORS = ['#0B1638', '#27407A', '#8A6A72'];

/** Shows a dusk sky instead of a camera image. */
export function PreviewCamera({ onStart }: CameraViewProps): ReactNode {
  useEffect(() => onStart(FOCAL_LENGTH_MM), [onStart]);
  return <PreviewGradient colors={DUSK_COLORS} />;
}
