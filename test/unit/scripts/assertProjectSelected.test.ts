import { expect, it } from 'vitest';

import { assertProjectSelected } from '@scripts/assertProjectSelected';

it.each([{}, { GOOGLE_CLOUD_PROJECT: '' }])('rejects %j and names the variable to set', (env) => {
  expect(() => assertProjectSelected(env)).toThrow('GOOGLE_CLOUD_PROJECT');
});

it.each([
  { GOOGLE_CLOUD_PROJECT: 'demo-vaaro' },
  { GCLOUD_PROJECT: 'demo-vaaro' },
  { GOOGLE_APPLICATION_CREDENTIALS: 'key.json' },
])('accepts %j', (env) => {
  expect(() => assertProjectSelected(env)).not.toThrow();
});
