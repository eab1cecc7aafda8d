export interface Environment {
  firebaseOptions: { apiKey: string; projectId: string; appId: string };
  functionsUrl: string;
}

function requireSetting(name: string, value: string | undefined): string {
  if (!value) {
    throw new Error(`Environment variable ${name} is not set; see .env.example`);
  }
  return value;
}

/** Reads the release settings. Babel inlines only literal `process.env.EXPO_PUBLIC_*` accesses. */
export function readEnvironment(): Environment {
  const functionsUrl = requireSetting(
    'EXPO_PUBLIC_FUNCTIONS_URL',
    process.env.EXPO_PUBLIC_FUNCTIONS_URL,
  );
  if (!functionsUrl.startsWith('https://')) {
    throw new Error(`EXPO_PUBLIC_FUNCTIONS_URL must start with https://, got ${functionsUrl}`);
  }
  return {
    functionsUrl,
    firebaseOptions: {
      apiKey: requireSetting(
        'EXPO_PUBLIC_FIREBASE_API_KEY',
        process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
      ),
      projectId: requireSetting(
        'EXPO_PUBLIC_FIREBASE_PROJECT_ID',
        process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
      ),
      appId: requireSetting('EXPO_PUBLIC_FIREBASE_APP_ID', process.env.EXPO_PUBLIC_FIREBASE_APP_ID),
    },
  };
}
