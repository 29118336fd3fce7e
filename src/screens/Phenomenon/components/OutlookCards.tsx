import type { ReactNode } from 'react';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Skeleton } from '../../../components/Skeleton';
import { Text } from '../../../components/Text';
import {
  describeEclipsePath,
  describeVisibleZone,
  formatEclipseDate,
} from '../../../utils/outlookText';
import type { PhenomenonData } from '../usePhenomenonData';
import { NextDatesCard } from './NextDatesCard';
import { SeasonCard } from './SeasonCard';

/** When to go beyond the 72 h forecast: the next dates, the season and typical cloud. */
export function OutlookCards({ data }: { data: PhenomenonData }): ReactNode {
  const { outlookQuery, outlook, detail, site, item, header, viewedPosition } =
    data;
  if (!detail) {
    return null;
  }
  if (outlook?.season === null && !item && viewedPosition) {
    return (
      <Card isHero title="Where it can be seen">
        <Text>{describeVisibleZone(detail, viewedPosition.lat)}</Text>
      </Card>
    );
  }
  return (
    <>
      {outlook?.nextDates && (
        <NextDatesCard
          dates={outlook.nextDates}
          placeName={site?.name ?? header?.place.name ?? 'this place'}
          isEclipse={detail.signalModel.kind === 'eclipse'}
        />
      )}
      {outlook && outlook.globalEclipses.length > 0 && (
        <Card title="Next anywhere on Earth">
          {outlook.globalEclipses.map((eclipse) => (
            <ListRow
              key={eclipse.greatestAt}
              icon="earth-outline"
              title={formatEclipseDate(eclipse.greatestAt)}
              subtitle={describeEclipsePath(eclipse)}
            />
          ))}
          <Text variant="caption" color="textMuted">
            The path is narrow, and crosses only part of each country.
          </Text>
        </Card>
      )}
      <SeasonCard phenomenon={detail} site={site} outlook={outlook} />
      {!outlook && outlookQuery.isLoading && <Skeleton cardHeights={[112]} />}
      {!outlook && outlookQuery.isLoadingError && (
        <Button
          variant="link"
          icon="refresh-outline"
          label="Load next dates and typical cloud"
          onPress={outlookQuery.refetch}
        />
      )}
    </>
  );
}
