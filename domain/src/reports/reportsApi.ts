import { z } from 'zod';
import { slugSchema } from '../catalog/phenomenon';

export const reportSiteSchema = z.object({ siteId: slugSchema });

export const reportRequestSchema = reportSiteSchema.extend({
  isSeen: z.boolean(),
});

export const ownReportSchema = z.object({
  /** Null when the user has not reported on the site's current observing day. */
  isSeen: z.boolean().nullable(),
});
export type OwnReport = z.infer<typeof ownReportSchema>;
