import pLimit from 'p-limit';

import { logError } from '@/lib/logError';
import type { Services } from '@/lib/services';
import type { CoreStores } from '@/store/coreStores';
import { subscribeToResume } from '@/store/deviceStore';

import type { ReminderStore } from './reminderStore';

/** Mirrors the driver's choice to `users.remindersEnabled`, and retries a failed write on resume. */
export function startPreferenceSync(
  { backend }: Services,
  { device, session }: CoreStores,
  reminders: ReminderStore,
): void {
  const runInOrder = pLimit(1);

  async function savePreference(): Promise<void> {
    const { userId } = session.getState();
    const { isEnabled, isPreferenceSaved } = reminders.getState();
    if (userId === null || isPreferenceSaved) return;
    try {
      await backend.account.savePreferences(userId, { remindersEnabled: isEnabled });
      if (reminders.getState().isEnabled === isEnabled)
        reminders.setState({ isPreferenceSaved: true });
    } catch (error) {
      logError('Saving remindersEnabled', error);
    }
  }

  subscribeToResume(device, () => void runInOrder(savePreference));
  reminders.subscribe(({ isEnabled }, previous) => {
    if (isEnabled !== previous.isEnabled) void runInOrder(savePreference);
  });
}
