import { logError } from '@/lib/logError';
import type { Runtime } from '@/store/runtime';
import { getLocalizedName } from '@domain/language';
import { isInCooldown, removeExpiredCooldowns } from '@domain/reminders/cooldown';

/** Sends a reminder when the phone enters a station's region, with or without a mounted UI. */
export function startReminders(runtime: Runtime): void {
  runtime.services.geofences.setEntryHandler(async (stationId) => {
    try {
      await runtime.ready;
      await sendReminderIfDue(runtime, stationId);
    } catch (error) {
      logError('Arrival reminder', error);
    }
  });
}

async function sendReminderIfDue(runtime: Runtime, stationId: string): Promise<void> {
  const { i18n, services } = runtime;
  const { reminders, session, settings, stations } = runtime.stores;
  const { isEnabled, lastFiredAtByStationId } = reminders.getState();
  const station = stations.getState().stationsById.get(stationId);
  const now = Date.now();
  if (!isEnabled || session.getState().userId === null) return;
  if (!station || station.status === 'closed') return;
  if (isInCooldown(lastFiredAtByStationId[stationId], now)) return;

  // The cooldown starts before the first await, so a duplicate event sees it. It is stored before
  // the notification is sent, so a restart cannot repeat the reminder.
  reminders.setState({
    lastFiredAtByStationId: {
      ...removeExpiredCooldowns(lastFiredAtByStationId, now),
      [stationId]: now,
    },
  });
  await reminders.waitUntilSaved();

  const name = getLocalizedName(station, settings.getState().language);
  const title = i18n.t('reminders.notification.title');
  const body = i18n.t('reminders.notification.body', { name });
  await services.notifier.scheduleNotification(
    { stationId, title, body },
    i18n.t('reminders.title'),
  );
}
