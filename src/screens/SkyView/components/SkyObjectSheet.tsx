import type { Formatter } from '@earthshine/domain/format/Formatter';
import type { LocalSky } from '@earthshine/domain/sky/LocalSky';
import { getTargetStatus } from '@earthshine/domain/sky/riseAndSet';
import type { SkyTarget } from '@earthshine/domain/sky/skyTargets';
import { type ReactNode, useMemo } from 'react';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import {
  describeKind,
  describeNoCrossing,
  formatCrossing,
  formatPosition,
} from '../skyText';
import { SkyObjectActions } from './SkyObjectActions';

interface Props {
  target: SkyTarget;
  sky: LocalSky;
  formatter: Formatter;
  onGuide(): void;
  onClose(): void;
}

export function SkyObjectSheet({
  target,
  sky,
  formatter,
  onGuide,
  onClose,
}: Props): ReactNode {
  const status = useMemo(() => getTargetStatus(target, sky), [target, sky]);
  const { position, isAboveHorizon, nextRise, nextSet } = status;
  const riseRow = nextRise && (
    <ListRow
      icon="arrow-up-outline"
      title={`Rises ${formatCrossing(nextRise, formatter)}`}
    />
  );
  const setRow = nextSet && (
    <ListRow
      icon="arrow-down-outline"
      title={`Sets ${formatCrossing(nextSet, formatter)}`}
    />
  );
  return (
    <Sheet title={target.name} onClose={onClose}>
      <Text color="textMuted">
        {target.id === 'moon'
          ? `${Math.round(sky.moonIlluminationPct)}% lit`
          : describeKind(target)}
      </Text>
      <ListRow
        icon="compass-outline"
        title={isAboveHorizon ? formatPosition(position) : 'Below the horizon'}
      />
      {isAboveHorizon ? setRow : riseRow}
      {isAboveHorizon ? riseRow : setRow}
      {!nextRise && !nextSet && (
        <ListRow
          icon="sync-outline"
          title={`It ${describeNoCrossing(status)}`}
        />
      )}
      <SkyObjectActions
        target={target}
        status={status}
        onGuide={onGuide}
        onClose={onClose}
      />
    </Sheet>
  );
}
