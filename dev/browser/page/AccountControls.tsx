import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import type { PreviewApi } from '@dev/browser/startPreviewApp';
import { TEST_LOGINS } from '@dev/testLogins';

import { SentCodes } from './SentCodes';
import { ToggleGroup } from './ToggleGroup';

const LOGIN_OPTIONS = [
  { label: 'Guest', value: null },
  ...TEST_LOGINS.map(({ displayName, userId }) => ({ label: displayName, value: userId })),
];

export function AccountControls({ preview }: { preview: PreviewApi }): ReactNode {
  const { services, stores } = preview.runtime;
  const userId = useStore(stores.session, (state) => state.userId);
  return (
    <section>
      <ToggleGroup
        title="Test login"
        options={LOGIN_OPTIONS}
        value={userId}
        onChange={(id) => void (id ? preview.signInAs(id) : services.backend.account.signOut())}
      />
      <SentCodes ports={preview.ports} />
    </section>
  );
}
