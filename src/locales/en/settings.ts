export const settings = {
  title: 'Settings',
  saved: 'Saved',
  groups: {
    plan: 'Your plan',
    preferences: 'Preferences',
    community: 'Coaching and community',
    privacy: 'Privacy',
    about: 'About Sorrel',
    account: 'Account',
  },
  about: { title: 'Your profile' },
  goal: { title: 'Body and goal', summary: '{{goal}} · {{kcal}} a day' },
  food: {
    title: 'Food preferences',
    none: 'Any cuisine, no restrictions',
    andMore: '{{listedPreferences}} and {{unlistedCount}} more',
  },
  newTargets: {
    title: 'Your new targets',
    subtitle: 'From today, in place of {{kcal}}',
    accept: 'Use these targets',
    decline: 'Save and keep my current targets',
  },
  units: {
    title: 'Units',
    weight: 'Weight',
    height: 'Height',
    volume: 'Water',
    ft_in: 'ft and in',
  },
  theme: { title: 'Appearance', system: 'Match my phone', light: 'Light', dark: 'Dark' },
  sources: {
    title: 'Data sources',
    introduction:
      'Sorrel’s food values come from these open databases. Their publishers do not endorse Sorrel.',
    foodCount_one: '{{formattedCount}} food',
    foodCount_other: '{{formattedCount}} foods',
    artworkTitle: 'Artwork and type',
    artwork:
      'Food illustrations: Fluent Emoji, © Microsoft, MIT license. Icons: Lucide, ISC license. Typeface: Inter, SIL Open Font License 1.1.',
  },
  signOut: {
    action: 'Sign out',
    unsyncedTitle_one: '{{count}} change hasn’t synced yet',
    unsyncedTitle_other: '{{count}} changes haven’t synced yet',
    unsyncedMessage:
      'Signing out erases unsynced changes and meal photos from this phone. To keep them, connect to the internet and export your photos first.',
    confirm: 'Sign out anyway',
    title: 'Sign out of Sorrel?',
    message:
      'Your diary is safe in your account. Meal photos are only on this phone and will be removed, so export them first to keep them.',
    cancel: 'Stay signed in',
    failed: 'We couldn’t sign you out. Please try again.',
  },
} as const;
