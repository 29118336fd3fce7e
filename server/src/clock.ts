export interface Clock {
  /** Returns the current time in epoch ms. */
  getTime(): number;
}

export const systemClock: Clock = { getTime: Date.now };
