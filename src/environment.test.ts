import { parseEnvironment } from './environment';

const VALID_VARIABLES = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'key',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'project',
  EXPO_PUBLIC_FIREBASE_APP_ID: 'app',
  EXPO_PUBLIC_FUNCTIONS_URL: 'https://functions.example.com/',
  EXPO_PUBLIC_SUPPORT_EMAIL: 'support@example.com',
};

test('removes the trailing slash of the functions URL', () => {
  expect(parseEnvironment(VALID_VARIABLES).functionsUrl).toBe('https://functions.example.com');
});

test('names a missing variable', () => {
  const variables = { ...VALID_VARIABLES, EXPO_PUBLIC_FIREBASE_API_KEY: undefined };

  expect(() => parseEnvironment(variables)).toThrow('EXPO_PUBLIC_FIREBASE_API_KEY');
});

test('rejects a functions URL that would send ID tokens unencrypted', () => {
  const variables = { ...VALID_VARIABLES, EXPO_PUBLIC_FUNCTIONS_URL: 'http://example.com' };

  expect(() => parseEnvironment(variables)).toThrow('EXPO_PUBLIC_FUNCTIONS_URL');
});
