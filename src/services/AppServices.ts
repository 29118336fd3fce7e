import { createContext, useContext } from 'react';
import type { AccountServices } from './accountServices';
import type { AlertServices } from './alertServices';
import type { CoreServices } from './coreServices';
import type { JournalServices } from './journalServices';
import type { SkyServices } from './skyServices';

/** The device capabilities that an entry point hands to `App`. */
export type AppServices = CoreServices &
  AccountServices &
  SkyServices &
  JournalServices &
  AlertServices;

export const ServicesContext = createContext<AppServices | null>(null);

export function useServices(): AppServices {
  return useContext(ServicesContext)!;
}
