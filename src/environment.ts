import { z } from 'zod';

const environmentSchema = z.object({
  EXPO_PUBLIC_FIREBASE_API_KEY: z.string().min(1),
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: z.string().min(1),
  EXPO_PUBLIC_FIREBASE_APP_ID: z.string().min(1),
  EXPO_PUBLIC_FUNCTIONS_URL: z.url({ protocol: /^https$/ }),
  EXPO_PUBLIC_SUPPORT_EMAIL: z.email(),
});

type EnvironmentVariables = Record<keyof z.infer<typeof environmentSchema>, string | undefined>;

export interface Environment {
  firebaseOptions: { apiKey: string; projectId: string; appId: string };
  /** Base URL of the Cloud Functions, without a trailing slash. */
  functionsUrl: string;
  supportEmail: string;
}

/** Throws an error that names every missing or invalid variable. */
export function parseEnvironment(variables: EnvironmentVariables): Environment {
  const { data, error } = environmentSchema.safeParse(variables);
  if (error) throw new Error(`Invalid environment variables:\n${z.prettifyError(error)}`);
  return {
    firebaseOptions: {
      apiKey: data.EXPO_PUBLIC_FIREBASE_API_KEY,
      projectId: data.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
      appId: data.EXPO_PUBLIC_FIREBASE_APP_ID,
    },
    functionsUrl: data.EXPO_PUBLIC_FUNCTIONS_URL.replace(/\/+$/, ''),
    supportEmail: data.EXPO_PUBLIC_SUPPORT_EMAIL,
  };
}

export function readEnvironment(): Environment {
  // Expo inlines a variable only where the source spells out process.env.EXPO_PUBLIC_NAME.
  return parseEnvironment({
    EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
    EXPO_PUBLIC_FUNCTIONS_URL: process.env.EXPO_PUBLIC_FUNCTIONS_URL,
    EXPO_PUBLIC_SUPPORT_EMAIL: process.env.EXPO_PUBLIC_SUPPORT_EMAIL,
  });
}
