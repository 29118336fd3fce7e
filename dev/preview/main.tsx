import './preview.css';
import { createRoot } from 'react-dom/client';
import { App } from '../../App';
import { createAlertServices } from '../../src/alerts/createAlertServices';
import type { AppServices } from '../../src/services/AppServices';
import { PreferencesStore } from '../../src/stores/PreferencesStore';
import { createAccountStandIns } from './account/accountStandIns';
import { PreviewNotifications } from './alerts/PreviewNotifications';
import { createCoreStandIns } from './core/coreStandIns';
import { createJournalStandIns } from './journal/journalStandIns';
import { createSkyStandIns } from './sky/skyStandIns';

const parameters = new URLSearchParams(window.location.search);
const apiUrl = parameters.get('apiUrl') ?? import.meta.env.API_URL;

/** Waits for the API, which starts at the same time as the preview. */
async function fetchConditions(): Promise<{
  now?: string;
  isWeatherStandIn: boolean;
}> {
  try {
    return await (await fetch(`${apiUrl}/dev/conditions`)).json();
  } catch {
    await new Promise((resolve) => window.setTimeout(resolve, 500));
    return fetchConditions();
  }
}

const note = document.getElementById('preview-note')!;
note.textContent = `Waiting for the API at ${apiUrl}`;
const { now, isWeatherStandIn } = await fetchConditions();
note.textContent = `Browser preview of the phone app.${isWeatherStandIn ? ' The weather is made up.' : ''}`;

const clockOffsetMs = now ? Date.parse(now) - Date.now() : 0;
const core = createCoreStandIns(apiUrl, {
  getTime: () => Date.now() + clockOffsetMs,
});
const services: AppServices = {
  ...core,
  ...createAccountStandIns(),
  ...createSkyStandIns(),
  ...createJournalStandIns(),
  ...createAlertServices(core, new PreviewNotifications(core.clock)),
};

if (parameters.get('theme') === 'redLight') {
  const preferences = new PreferencesStore(core);
  await preferences.load();
  await preferences.updateValues({ isRedLight: true });
}

createRoot(document.getElementById('root')!).render(
  <App services={services} />,
);
