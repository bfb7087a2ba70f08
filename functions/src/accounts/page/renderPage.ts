import type { Language } from '@domain/language';
import type { AccountSettings } from '@functions/accounts/accountServices';
import type { PageConfig } from '@functions/accounts/pageApi';

import { readPageAssets, type PageAssets } from './pageAssets';
import { renderInvalidLinkNotice, renderSteps } from './renderSteps';
import { PAGE_TEXT } from './text';

/** No text from the request reaches the markup: only the text tables and the settings do. */
interface Page {
  settings: AccountSettings;
  language: Language;
  nonce: string;
}

export async function renderSignInPage(page: Page): Promise<string> {
  const { settings, language, nonce } = page;
  const assets = await readPageAssets(settings.pageDirectory, language);
  const text = PAGE_TEXT[language];
  const config: PageConfig = {
    firebaseApiKey: settings.firebaseApiKey,
    language,
    isEmailEnabled: settings.smtp !== null,
    errorMessages: text.errors,
  };
  const body = `
    <main>${renderSteps(text, config.isEmailEnabled)}</main>
    <script id="config" type="application/json">${JSON.stringify(config)}</script>
    <script nonce="${nonce}">${assets.script}</script>`;
  return renderDocument(page, assets, body);
}

export async function renderInvalidLinkPage(page: Page): Promise<string> {
  const assets = await readPageAssets(page.settings.pageDirectory, page.language);
  const body = `
    <main>${renderInvalidLinkNotice(PAGE_TEXT[page.language])}</main>
    <style nonce="${page.nonce}">${assets.fontFaces}</style>`;
  return renderDocument(page, assets, body);
}

function renderDocument({ language, nonce }: Page, assets: PageAssets, body: string): string {
  const text = PAGE_TEXT[language];
  return `<!doctype html>
<html lang="${language}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${text.title}</title>
    <link rel="icon" href="data:,">
    <style nonce="${nonce}">${assets.styles}</style>
  </head>
  <body>
    <header>${text.appName}</header>
    ${body}
  </body>
</html>`;
}
