import type { PageConfig } from '@functions/accounts/pageApi';

import { getElement } from './elements';

export const pageConfig: PageConfig = JSON.parse(getElement('config').textContent);
