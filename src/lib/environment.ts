import type { FirebaseOptions } from 'firebase/app';

interface Environment {
  firebaseOptions: FirebaseOptions;
  signInUrl: string;
}

/** The variables that are compiled into the bundle. Expo inlines only those read by full name. */
export const PUBLIC_VARIABLES = {
  EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY ?? '',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID ?? '',
  EXPO_PUBLIC_SIGN_IN_URL: process.env.EXPO_PUBLIC_SIGN_IN_URL ?? '',
};

/** Throws an error that names every empty or undefined entry of `variables`. */
export function assertVariablesSet(variables: Record<string, string | undefined>): void {
  const missingNames = Object.keys(variables).filter((name) => !variables[name]);
  if (missingNames.length > 0) {
    throw new Error(`Missing environment variables: ${missingNames.join(', ')}. See .env.example.`);
  }
}

export function readEnvironment(): Environment {
  assertVariablesSet(PUBLIC_VARIABLES);
  return {
    firebaseOptions: {
      apiKey: PUBLIC_VARIABLES.EXPO_PUBLIC_FIREBASE_API_KEY,
      projectId: PUBLIC_VARIABLES.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    },
    signInUrl: PUBLIC_VARIABLES.EXPO_PUBLIC_SIGN_IN_URL,
  };
}
