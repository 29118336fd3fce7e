const CANNED_ALERTS = [
  {
    id: '00000000-0000-4000-8000-000000000001',
    phenomenonId: 'aurora-borealis',
    windowId: 'aurora-borealis:observer:2027-01-08',
  },
  {
    id: '00000000-0000-4000-8000-000000000002',
    phenomenonId: 'jupiter',
    windowId: 'jupiter:observer:2027-01-08',
  },
];

/** A gateway with only the two methods that a remote push transport has. */
export class FakePushGateway {
  isReachable = true;
  private emittedAlerts = [];
  private listeners = new Set();

  async register() {
    if (!this.isReachable) {
      throw new Error('The push gateway is unreachable');
    }
    return 'fake-push-token';
  }

  onOpen(listener) {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  emitCannedAlerts() {
    this.emittedAlerts.push(...CANNED_ALERTS);
  }

  openAlert(windowId) {
    const alert = this.emittedAlerts.find(
      (emitted) => emitted.windowId === windowId,
    );
    this.listeners.forEach((listener) => listener(alert));
  }
}
