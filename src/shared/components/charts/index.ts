export * from './BarChart';
export type * from './chartData';
export * from './LineChart';
