import { pageConfig, pageUrl } from './pageConfig';

/** The Network Information API, which only Chromium browsers have. */
interface NetworkAwareNavigator extends Navigator {
  connection?: { effectiveType: string; saveData: boolean };
}

/** The Gujarati and Hindi fonts outweigh the page, so a weak network keeps the phone's own font. */
export function loadFonts(): void {
  const { connection }: NetworkAwareNavigator = navigator;
  if (connection && (connection.saveData || connection.effectiveType !== '4g')) return;
  const link = document.createElement('link');
  link.rel = 'stylesheet';
  link.href = `${pageUrl}/fonts/${pageConfig.language}`;
  document.head.append(link);
}
