export const charts = {
  point: '{{label}}: {{value}}',
  pointOutOfLimit: '{{label}}: {{value}}, out of limit',
  noValue: 'no value',
  summary: '{{title}}. {{points}}.',
  emptySummary: '{{title}}. No values.',
  longSummary:
    '{{title}}. {{valueCount}} values. Highest, {{highest}}. Lowest, {{lowest}}. Last, {{last}}.',
  tapHint: 'Tap the chart to read a value.',
} as const;
