import './preview.css';

import { useState } from 'react';
import type { ReactNode } from 'react';

import type { PreviewApi } from '@dev/browser/startPreviewApp';

import { AccountControls } from './AccountControls';
import { CarControls } from './CarControls';
import { DeviceControls } from './DeviceControls';
import { ReminderControls } from './ReminderControls';

/** The app in a phone-sized frame, with the controls that stand in for a phone beside it. */
export function PreviewPage(): ReactNode {
  const [preview, setPreview] = useState<PreviewApi>();
  return (
    <main className="preview">
      <iframe
        title="Vaaro"
        src="/?app"
        onLoad={({ currentTarget }) => setPreview(currentTarget.contentWindow?.preview)}
      />
      <aside>
        <header>
          <h1>Vaaro preview</h1>
          <p>
            Sample data: stations, operators and reports are invented, unless you started the
            preview with your own files. These controls are not part of the app.
          </p>
        </header>
        {preview && (
          <>
            <AccountControls preview={preview} />
            <DeviceControls preview={preview} />
            <ReminderControls preview={preview} />
            <CarControls car={preview.car} />
          </>
        )}
      </aside>
    </main>
  );
}
