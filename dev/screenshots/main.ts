// Usage: npm run screenshots -- [--theme light] [--size 390x844] [scenario file name ...]
// Writes screenshots/<size>/<theme>/<name>.png. Options may repeat; the default is all.
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import {
  type PreviewSession,
  startPreviewSession,
} from '../browser/previewSession';
import type { Scenario } from './scenario';

const PHONES_BY_SIZE: Record<
  string,
  { width: number; height: number; insets: { top: number; bottom: number } }
> = {
  '390x844': { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
  '320x568': { width: 320, height: 568, insets: { top: 20, bottom: 0 } },
};
const SETTLE_DELAY_MS = 400;

async function runScenario(
  session: PreviewSession,
  scenario: Scenario,
  size: string,
  theme: string,
): Promise<void> {
  const { insets, ...viewport } = PHONES_BY_SIZE[size];
  session.server.conditions.setOverrides(scenario.conditions);
  const page = await session.openPage({
    viewport,
    deviceScaleFactor: 2,
    timezoneId: scenario.timeZone,
    colorScheme: theme === 'light' ? 'light' : 'dark',
  });
  page.setDefaultTimeout(15_000);
  page.on('pageerror', (error) => console.error(error));
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.goto(`${page.url()}&theme=${theme}`);

  await scenario.runSteps({
    page,
    server: session.server,
    captureScreen: async (name) => {
      await page.addStyleTag({
        content: '#preview-note { display: none } * { outline: none }',
      });
      await page.waitForTimeout(SETTLE_DELAY_MS);
      const outputPath = path.join('screenshots', size, theme, `${name}.png`);
      await page.screenshot({ path: outputPath });
      console.log(outputPath);
    },
  });
  await page.context().close();
}

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    theme: {
      type: 'string',
      multiple: true,
      default: ['light', 'dark', 'redLight'],
    },
    size: {
      type: 'string',
      multiple: true,
      default: Object.keys(PHONES_BY_SIZE),
    },
  },
});
const allNames = readdirSync(path.join(import.meta.dirname, 'scenarios')).map(
  (fileName) => path.parse(fileName).name,
);

const session = await startPreviewSession();
try {
  for (const name of positionals.length > 0 ? positionals : allNames) {
    const { scenarios }: { scenarios: Scenario[] } = await import(
      `./scenarios/${name}.ts`
    );
    for (const size of values.size) {
      for (const theme of values.theme) {
        for (const scenario of scenarios) {
          await runScenario(session, scenario, size, theme);
        }
      }
    }
  }
} finally {
  await session.stop();
}
