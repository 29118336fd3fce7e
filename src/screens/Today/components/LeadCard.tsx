import type { ReactNode } from 'react';
import { Card } from '../../../components/Card';
import { getSceneName } from '../../../components/illustration/getSceneName';
import { Illustration } from '../../../components/illustration/Illustration';
import { ItemComparisons } from '../../../components/ItemComparisons';
import { ItemHeadline } from '../../../components/ItemHeadline';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { VerdictBadges } from '../../../components/VerdictBadges';
import { summarizeWindow } from '../../../utils/forecastText/factorText';
import { formatViewingAdvice } from '../../../utils/forecastText/windowText';
import { EclipseWarning } from './EclipseWarning';
import type { ForecastCardProps } from './ForecastCard';

export function LeadCard({
  item,
  formatter,
  onPress,
}: ForecastCardProps): ReactNode {
  const { phenomenon, window } = item;
  const phrases = [
    summarizeWindow(window, formatter),
    formatViewingAdvice(window, formatter),
  ];
  return (
    <Touchable testID="forecast-card" onPress={() => onPress(item)}>
      <Card
        isHero
        media={<Illustration scene={getSceneName(phenomenon)} height={120} />}
      >
        <ItemHeadline item={item} formatter={formatter} titleVariant="title" />
        <Text variant="detail">{phrases.filter(Boolean).join('. ')}.</Text>
        <EclipseWarning phenomenon={phenomenon} />
        <VerdictBadges window={window} formatter={formatter} />
        <ItemComparisons item={item} formatter={formatter} />
      </Card>
    </Touchable>
  );
}
