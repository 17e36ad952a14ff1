export const ONBOARDING_STEPS = ['about', 'body', 'goal', 'food', 'targets'] as const;
export type OnboardingStep = (typeof ONBOARDING_STEPS)[number];
