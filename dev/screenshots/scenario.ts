import type { Page } from 'playwright-core';
import type { Overrides } from '../server/DevConditions';
import type { TemporaryServer } from '../server/temporaryServer';

export interface ScenarioContext {
  /** The app as a fresh install. */
  page: Page;
  server: TemporaryServer;
  /** Saves the screen as it is now. */
  captureScreen(name: string): Promise<void>;
}

/** Each file in `scenarios/` exports `scenarios`, a list of these. */
export interface Scenario {
  conditions: Overrides;
  /** The phone's IANA time zone. */
  timeZone: string;
  runSteps(context: ScenarioContext): Promise<void>;
}
