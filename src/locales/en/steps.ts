export const steps = {
  title: 'Steps',
  ofGoal: 'of {{goal}}',
  progress: '{{steps}} of {{goal}} steps',
  card: { connect: 'Add steps', reconnect: 'Reconnect' },
  connect: 'Connect',
  reconnect: 'Reconnect',
  disconnect: 'Disconnect',
  actionLabel: '{{action}} {{source}}',
  settings: {
    sources: 'Step sources',
    noSource: 'Connect an app, or type your steps',
    goal: 'Step goal',
    goalValue: '{{steps}} a day',
  },
  sources: {
    title: 'Fill them in automatically',
    footnote: 'Each day shows its highest count. Sources are never added together.',
    none: 'This phone has no step app that Sorrel can read, so type your steps above.',
    names: { health: 'Apple Health', googlefit: 'Health Connect', fitbit: 'Fitbit' },
    descriptions: {
      health: 'iPhone and Apple Watch',
      googlefit: 'Google Fit, Samsung Health and more',
      fitbit: 'Trackers and watches',
    },
    statuses: { connected: 'Connected', denied: 'No access', empty: 'No steps found' },
  },
  issues: {
    denied: {
      title: 'Sorrel can’t read {{source}}',
      message: 'That’s fine: type your steps below, or reconnect to fill them in automatically.',
    },
    empty: {
      title: 'No steps from {{source}} yet',
      message: 'Check that Sorrel is allowed to read steps there. Meanwhile, type them below.',
    },
    notLinked: 'That Google account has no Fitbit data. Try the one you use with Fitbit.',
    unreachable: 'We couldn’t reach {{source}}. Try again in a moment.',
  },
  manual: {
    field: 'Type your steps',
    date: 'Date',
    save: 'Save steps',
    saved: 'Steps saved',
    outranked: 'Saved. That day shows the higher count of {{steps}}.',
  },
  goal: {
    field: 'Steps a day',
    hint: 'Pick a number that feels within reach. You can change it any time.',
    save: 'Save goal',
  },
} as const;
