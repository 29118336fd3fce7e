/** A predicted high or low water. */
export interface TideExtreme {
  time: number;
  kind: 'high' | 'low';
  /** Above the station's chart datum. */
  heightM: number;
}

export interface TidePrediction {
  stationName: string;
  /** Ascending by time. */
  extremes: TideExtreme[];
}
