import { createTombstoneJob } from '../account/tombstoneJob';
import { createExpiryJob } from '../auth/expiryJob';
import type { AppDependencies } from '../dependencies';
import { listPhotoJobs } from '../photos/photoJobs';
import { listWeatherJobs } from '../weather/weatherJobs';
import type { JobDefinition } from './runJobs';

export function listJobs(dependencies: AppDependencies): JobDefinition[] {
  return [
    createExpiryJob(dependencies),
    createTombstoneJob(dependencies),
    ...listPhotoJobs(dependencies),
    ...listWeatherJobs(dependencies),
  ];
}
