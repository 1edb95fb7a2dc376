export interface ChartPoint {
  /** Names the point in full, such as "Jan 2027". */
  label: string;
  /** Names the point on the axis, such as "Jan". */
  shortLabel: string;
  /** Null draws no mark. */
  value: number | null;
  valueLabel: string;
  /** Milliseconds since the epoch. If every point has one, points are spaced by time. */
  timestamp?: number;
  isOutOfLimit?: boolean;
}

export interface ChartTick {
  value: number;
  label: string;
}

/** The permitted range of values. Null leaves that side open. */
export interface LimitBand {
  lower: number | null;
  upper: number | null;
}

export interface ChartProps {
  /** Starts the accessible summary. It is not drawn. */
  title: string;
  /** In display order; for a time series, oldest first. */
  points: readonly ChartPoint[];
  /** The value axis in ascending order. Defaults to round numbers that cover the values. */
  ticks?: readonly ChartTick[];
}
