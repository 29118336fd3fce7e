import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { Banner } from '../../components/Banner';
import { ErrorState } from '../../components/ErrorState';
import { getSceneName } from '../../components/illustration/getSceneName';
import { Page, PageScrollView } from '../../components/Page';
import { PageHeader } from '../../components/PageHeader';
import { Skeleton } from '../../components/Skeleton';
import { TimeZoneNote } from '../../components/TimeZoneNote';
import { useFormatter } from '../../hooks/useFormatter';
import type { StackScreenProps } from '../../navigation/routes';
import { describeError } from '../../utils/describeError';
import { CachedForecastBanner } from '../shared/CachedForecastBanner';
import { AboutCard } from './components/AboutCard';
import { ExpectationsCard } from './components/ExpectationsCard';
import { FactorCard } from './components/FactorCard';
import { IllustratedPage } from './components/IllustratedPage';
import { OtherSitesCard } from './components/OtherSitesCard';
import { OutlookCards } from './components/OutlookCards';
import { PhenomenonActions } from './components/PhenomenonActions';
import { PhenomenonSummaryView } from './components/PhenomenonSummaryView';
import { ScoreChartCard } from './components/ScoreChartCard';
import { SightingReportCard } from './components/SightingReportCard';
import { SiteCard } from './components/SiteCard';
import { createTripItem } from './createTripItem';
import { type PhenomenonData, usePhenomenonData } from './usePhenomenonData';

function getStatusText({ query, outlook, forecast }: PhenomenonData): string {
  if (outlook?.season === null) {
    return "Can't be seen from here";
  }
  if (forecast) {
    return 'Not expected in the next 72 hours';
  }
  if (query.data) {
    return 'Choose a place to get a forecast';
  }
  return query.isError ? "Couldn't load the forecast" : 'Loading the forecast…';
}

export const PhenomenonScreen = observer(
  ({ route, navigation }: StackScreenProps<'Phenomenon'>): ReactNode => {
    const data = usePhenomenonData(route.params);
    const { query, summary, detail, site, forecast, item, header } = data;
    const formatter = useFormatter(header?.place);

    if (!summary) {
      return (
        <Page>
          <PageHeader title="Details" onBack={navigation.goBack} />
          <PageScrollView>
            {query.isError ? (
              <ErrorState
                title="Couldn't load this"
                error={query.error}
                onRetry={query.refetch}
              />
            ) : (
              <Skeleton cardHeights={[200, 170, 190]} />
            )}
          </PageScrollView>
        </Page>
      );
    }
    const isOutlookFirst = !item || data.isFarAway;
    return (
      <IllustratedPage
        key={summary.id}
        title={summary.name}
        scene={getSceneName(summary)}
        onBack={navigation.goBack}
      >
        <PhenomenonSummaryView
          summary={summary}
          item={item}
          statusText={getStatusText(data)}
          formatter={formatter}
        />
        <PhenomenonActions
          summary={summary}
          detail={detail}
          tripItem={createTripItem(summary, data)}
        />
        {header && (
          <CachedForecastBanner
            query={query}
            computedAt={header.computedAt}
            formatter={formatter}
          />
        )}
        {!header && query.isLoadingError && (
          <Banner
            icon="cloud-offline-outline"
            message={describeError(query.error)}
            action={{ label: 'Try again', onPress: query.refetch }}
          />
        )}
        {header && (
          <TimeZoneNote placeName={header.place.name} formatter={formatter} />
        )}
        {isOutlookFirst && <OutlookCards data={data} />}
        <ExpectationsCard
          window={item?.window}
          safetyNote={detail?.safetyNote}
          formatter={formatter}
        />
        {forecast?.item && (
          <ScoreChartCard forecast={forecast} formatter={formatter} />
        )}
        {item && (
          <FactorCard
            window={item.window}
            weatherIssuedAt={header?.weatherIssuedAt ?? null}
            formatter={formatter}
          />
        )}
        {forecast && <SightingReportCard forecast={forecast} />}
        {query.isLoading && <Skeleton cardHeights={[170]} />}
        {!isOutlookFirst && <OutlookCards data={data} />}
        {detail && <AboutCard phenomenon={detail} />}
        <SiteCard site={site} item={item} formatter={formatter} />
        {detail && (
          <OtherSitesCard
            phenomenon={detail}
            shownSiteId={site?.id}
            formatter={formatter}
            onSelect={(otherSite) =>
              navigation.push('Phenomenon', {
                phenomenonId: summary.id,
                site: otherSite,
              })
            }
          />
        )}
      </IllustratedPage>
    );
  },
);
