import type { PhenomenonSummary } from '@earthshine/domain/catalog/catalogApi';
import type { ReactNode } from 'react';
import { IconText } from '../../../components/IconText';

/** A solar eclipse's card says where to look, so it warns without waiting for the detail screen. */
export function EclipseWarning({
  phenomenon,
}: {
  phenomenon: PhenomenonSummary;
}): ReactNode {
  return (
    phenomenon.family === 'eclipse' && (
      <IconText icon="warning-outline" iconColor="danger">
        Look at the sun only through eclipse glasses.
      </IconText>
    )
  );
}
