import { makeAutoObservable } from 'mobx';

export class DeviceStatusStore {
  isOnline = true;
  isForeground = true;

  constructor() {
    makeAutoObservable(this);
  }

  /** True while requests can be expected to finish. */
  get isActive(): boolean {
    return this.isForeground && this.isOnline;
  }

  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
  }

  setForeground(isForeground: boolean): void {
    this.isForeground = isForeground;
  }
}
