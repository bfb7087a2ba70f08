import type { Services } from '@/lib/services';
import type { CoreStores } from '@/store/coreStores';
import { subscribeToForeground } from '@/store/deviceStore';
import { removeExpiredCooldowns } from '@domain/reminders/cooldown';

import { startPreferenceSync } from './preferenceSync';
import { startRegionSync } from './regionSync';
import { createReminderStore, type ReminderStore } from './reminderStore';

export interface ReminderStores {
  reminders: ReminderStore;
}

export function createReminderStores(services: Services, core: CoreStores): ReminderStores {
  const reminders = createReminderStore(services);
  startRegionSync(services, core, reminders);
  startPreferenceSync(services, core, reminders);

  subscribeToForeground(core.device, () => {
    void reminders.getState().refreshPermissions();
    reminders.setState(({ lastFiredAtByStationId }) => ({
      lastFiredAtByStationId: removeExpiredCooldowns(lastFiredAtByStationId, Date.now()),
    }));
  });
  core.session.subscribe(({ userId }, previous) => {
    if (previous.userId !== null && userId !== previous.userId)
      reminders.getState().resetReminders();
  });
  return { reminders };
}
