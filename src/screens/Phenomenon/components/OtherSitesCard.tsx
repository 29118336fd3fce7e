import type {
  PhenomenonDetail,
  SiteDetail,
} from '@earthshine/domain/catalog/catalogApi';
import { getSiteSeason } from '@earthshine/domain/forecast/factors';
import type { Formatter } from '@earthshine/domain/format/Formatter';
import { getDistanceKm } from '@earthshine/domain/geo/coordinates';
import { sortByDistance } from '@earthshine/domain/geo/sortByDistance';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { useRuntime } from '../../../runtime/RuntimeContext';
import { formatSiteRegion } from '../../../utils/outlookText';
import { formatMonths } from '../../../utils/seasonText';

interface Props {
  phenomenon: PhenomenonDetail;
  shownSiteId: string | undefined;
  formatter: Formatter;
  onSelect(site: SiteDetail): void;
}

export const OtherSitesCard = observer(
  ({ phenomenon, shownSiteId, formatter, onSelect }: Props): ReactNode => {
    const { currentPosition } = useRuntime().places;
    const sites = phenomenon.sites.filter(({ id }) => id !== shownSiteId);
    if (sites.length === 0) {
      return null;
    }
    return (
      <Card title="Other places to watch">
        {sortByDistance(sites, currentPosition).map((site) => (
          <ListRow
            key={site.id}
            title={site.name}
            subtitle={`${formatSiteRegion(site)}\nBest ${formatMonths(getSiteSeason(phenomenon, site).peakMonths)}`}
            value={
              currentPosition
                ? formatter.formatDistance(getDistanceKm(currentPosition, site))
                : undefined
            }
            onPress={() => onSelect(site)}
          />
        ))}
      </Card>
    );
  },
);
