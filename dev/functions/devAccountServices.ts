import { join } from 'node:path';

import { listIpv4Addresses } from '@dev/networkAddresses';
import { getConfiguredPorts } from '@dev/ports';
import { APP_REDIRECT_URI } from '@domain/accounts/callables';
import type { AccountServices, AccountSettings } from '@functions/accounts/accountServices';
import { PAGE_DIRECTORY_NAME } from '@functions/accounts/page/pageAssets';

export function createDevAccountServices(): AccountServices {
  return { secrets: [], readSettings };
}

function readSettings(): AccountSettings {
  const ports = getConfiguredPorts();
  const hosts = ['localhost', ...listIpv4Addresses().map(({ address }) => address)];
  const previewRedirectUris = hosts.map((host) => `http://${host}:${ports.preview}/sign-in`);
  return {
    hashKey: 'development-hash-key',
    pageOrigin: `http://localhost:${ports.functions}`,
    pageDirectory: join(__dirname, PAGE_DIRECTORY_NAME),
    redirectUris: [APP_REDIRECT_URI, ...previewRedirectUris],
    firebaseApiKey: 'demo-api-key',
    authOrigins: hosts.map((host) => `http://${host}:${ports.auth}`),
    smtp: { url: `smtp://127.0.0.1:${ports.smtp}`, sender: 'Vaaro <sign-in@vaaro.test>' },
  };
}
