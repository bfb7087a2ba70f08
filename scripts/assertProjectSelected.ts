/** The environment variables from which the Admin SDK takes its project. */
const PROJECT_VARIABLES = [
  'GOOGLE_CLOUD_PROJECT',
  'GCLOUD_PROJECT',
  'FIREBASE_CONFIG',
  'GOOGLE_APPLICATION_CREDENTIALS',
];

/** Without a project in `env`, the SDK would write to the gcloud CLI's default project. */
export function assertProjectSelected(env: Record<string, string | undefined>): void {
  if (!PROJECT_VARIABLES.some((name) => env[name])) {
    throw new Error('No project is selected. Set GOOGLE_CLOUD_PROJECT to the Firebase project id.');
  }
}
