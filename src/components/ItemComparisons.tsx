import type { ForecastItem } from '@earthshine/domain/forecast/forecastApi';
import type { Formatter } from '@earthshine/domain/format/Formatter';
import type { ReactNode } from 'react';
import { listComparisons } from '../utils/forecastText/windowText';
import { Text } from './Text';

interface Props {
  item: ForecastItem;
  formatter: Formatter;
}

export function ItemComparisons({ item, formatter }: Props): ReactNode {
  const lines = listComparisons(item, formatter);
  return (
    lines.length > 0 && (
      <Text variant="detail" color="textMuted">
        {lines.join('\n')}
      </Text>
    )
  );
}
