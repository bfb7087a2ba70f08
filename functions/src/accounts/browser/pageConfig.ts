import type { PageConfig } from '@functions/accounts/pageApi';

import { getElement } from './elements';

export const pageConfig: PageConfig = JSON.parse(getElement('config').textContent);

/** The page is at `/` or at a function path, which can lack the slash that relative URLs need. */
export const pageUrl = location.origin + location.pathname.replace(/\/$/, '');
