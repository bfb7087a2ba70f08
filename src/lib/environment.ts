import type { FirebaseOptions } from 'firebase/app';

export interface Environment {
  firebaseOptions: FirebaseOptions;
  signInUrl: string;
}

/** Throws an error that names every missing variable. */
export function readEnvironment(): Environment {
  // Expo inlines a variable only where it is read by its full name.
  const variables = {
    EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY ?? '',
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID ?? '',
    EXPO_PUBLIC_SIGN_IN_URL: process.env.EXPO_PUBLIC_SIGN_IN_URL ?? '',
  };
  const missingNames = Object.entries(variables).flatMap(([name, value]) => (value ? [] : name));
  if (missingNames.length > 0) {
    throw new Error(`Missing environment variables: ${missingNames.join(', ')}. See .env.example.`);
  }
  return {
    firebaseOptions: {
      apiKey: variables.EXPO_PUBLIC_FIREBASE_API_KEY,
      projectId: variables.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    },
    signInUrl: variables.EXPO_PUBLIC_SIGN_IN_URL,
  };
}
