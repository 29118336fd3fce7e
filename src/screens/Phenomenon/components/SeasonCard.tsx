import type {
  PhenomenonDetail,
  SiteSummary,
} from '@earthshine/domain/catalog/catalogApi';
import type { Outlook } from '@earthshine/domain/catalog/outlookApi';
import { getSiteSeason } from '@earthshine/domain/forecast/factors';
import type { ReactNode } from 'react';
import { Card } from '../../../components/Card';
import { SeasonStrip } from '../../../components/SeasonStrip';
import { Text } from '../../../components/Text';
import { RARITY_LABELS } from '../../../utils/catalogLabels';
import { describeSeason } from '../../../utils/seasonText';
import { CloudChart } from './CloudChart';

interface Props {
  phenomenon: PhenomenonDetail;
  site: SiteSummary | undefined;
  outlook: Outlook | undefined;
}

export function SeasonCard({ phenomenon, site, outlook }: Props): ReactNode {
  const season = outlook?.season ?? getSiteSeason(phenomenon, site ?? {});
  const hasSeason = !outlook?.hasVaryingMonths;
  return (
    <Card
      title={
        site && phenomenon.sites.length > 1
          ? `Season at ${site.name}`
          : 'Season'
      }
    >
      {hasSeason && <SeasonStrip season={season} />}
      <Text variant="detail" color="textMuted">
        {hasSeason
          ? describeSeason(season)
          : 'The months differ from year to year.'}
        {phenomenon.rarity !== 'annual' &&
          ` ${RARITY_LABELS[phenomenon.rarity]}.`}
      </Text>
      {outlook?.typicalCloudCoverPct && (
        <CloudChart cloudCoverPct={outlook.typicalCloudCoverPct} />
      )}
    </Card>
  );
}
