import type { SiteSummary } from '@earthshine/domain/catalog/catalogApi';
import {
  type OwnReport,
  ownReportSchema,
} from '@earthshine/domain/reports/reportsApi';
import type { ApiClient } from './client';

export async function fetchOwnReport(
  authenticatedApi: ApiClient,
  site: SiteSummary,
): Promise<OwnReport> {
  const response = await authenticatedApi.get(
    `/phenomena/${site.phenomenonId}/reports/own`,
    { params: { siteId: site.id } },
  );
  return ownReportSchema.parse(response.data);
}

export async function sendReport(
  authenticatedApi: ApiClient,
  site: SiteSummary,
  isSeen: boolean,
): Promise<OwnReport> {
  const response = await authenticatedApi.post(
    `/phenomena/${site.phenomenonId}/reports`,
    { siteId: site.id, isSeen },
  );
  return ownReportSchema.parse(response.data);
}
