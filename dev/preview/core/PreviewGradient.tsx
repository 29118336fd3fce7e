import type { CSSProperties, ReactNode } from 'react';
import type { GradientProps } from '../../../src/services/nativeViews';

export function PreviewGradient({ colors }: GradientProps): ReactNode {
  const style: CSSProperties = {
    position: 'absolute',
    inset: 0,
    background: `linear-gradient(${colors.join()})`,
  };
  return <div style={style} />;
}
