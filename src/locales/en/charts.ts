export const charts = {
  hint: 'Swipe up or down to read each day',
  readout: '{{date}}: {{value}}',
  weight: {
    summary_zero: 'Weight chart. No weigh-ins in this period.',
    summary_one: 'Weight chart. One weigh-in of {{last}}.',
    summary_other: 'Weight chart. {{count}} weigh-ins, from {{first}} to {{last}}.',
    readout: '{{weight}}, trend {{trend}}',
    empty: 'No weigh-ins in this period',
    goal: 'Goal {{weight}}',
    goalBelow: 'Goal {{weight}} ↓',
    goalAbove: 'Goal {{weight}} ↑',
  },
} as const;
