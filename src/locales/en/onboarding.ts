export const onboarding = {
  stepCount: '{{stepNumber}} of {{stepCount}}',
  about: { title: 'About you', message: 'A few details, so your targets fit you.' },
  body: { title: 'Body and activity', message: 'A rough guess is fine. You can change it later.' },
  goal: { title: 'What’s your goal?', message: 'Any of these is a good place to start.' },
  food: {
    title: 'Food you love',
    message: 'Pick any that fit, or none at all.',
  },
  targets: {
    title: 'Your starting point',
    message: 'A guide, never a grade. We’ll fine-tune it together as you log.',
    finish: 'Go to Today',
  },
  units: { label: 'Units', metric: 'kg and cm', us: 'lb and ft' },
  terms: {
    label:
      'I agree to the terms, and to Sorrel using my health data as the privacy page describes.',
    error: 'Please agree to continue',
    reminder: 'One more thing: agree to the terms at the end of this page',
    links: { terms: 'Terms', privacy: 'Privacy', health: 'Health notice' },
  },
  signOut: {
    action: 'Sign out',
    title: 'Leave for now?',
    message: 'You can finish setting up later.',
  },
  loading: {
    title: 'We couldn’t open your diary',
    updateMessage: 'It was saved by a newer version of Sorrel. Update the app to open it.',
    message: 'Sorrel needs a connection the first time on a new phone. Your data is safe.',
  },
} as const;
