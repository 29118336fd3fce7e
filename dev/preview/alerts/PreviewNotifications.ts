import './notification.css';
import { SECOND_MS } from '@earthshine/domain/time/durations';
import type { Clock } from '../../../src/services/coreServices';
import {
  type DisplayedAlert,
  MemoryNotifications,
} from '../../alerts/MemoryNotifications';

const BANNER_DURATION_MS = 10 * SECOND_MS;

/** Draws each notification as a banner over the page. A reload loses the scheduled ones. */
export class PreviewNotifications extends MemoryNotifications {
  constructor(clock: Clock) {
    super(clock);
    window.setInterval(() => this.fireDueAlerts(), SECOND_MS);
  }

  protected deliverAlert(alert: DisplayedAlert): void {
    super.deliverAlert(alert);
    const title = document.createElement('strong');
    title.textContent = alert.title;
    const banner = document.createElement('button');
    banner.className = 'preview-notification';
    banner.append(title, alert.body);
    banner.onclick = () => {
      banner.remove();
      this.pressAlert(alert);
    };
    document.body.append(banner);
    window.setTimeout(() => banner.remove(), BANNER_DURATION_MS);
  }
}
