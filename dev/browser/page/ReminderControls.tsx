import './systemScreens.css';

import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import type { PreviewApi } from '@dev/browser/startPreviewApp';

import { PERMISSION_OPTIONS } from './DeviceControls';
import { ToggleGroup } from './ToggleGroup';

export function ReminderControls({ preview }: { preview: PreviewApi }): ReactNode {
  const { device, geofences, notifier, runtime } = preview;
  const { fix, notificationPermission, backgroundLocationPermission } = useStore(device);
  const { regions } = useStore(geofences.store);
  const { notifications } = useStore(notifier.store);
  const { stationsById } = useStore(runtime.stores.stations);

  function enterRegion(regionIndex: number): void {
    const { lat, lng } = regions[regionIndex];
    device.setState({ fix: { ...fix, lat, lng } });
  }

  return (
    <section>
      <ToggleGroup
        title="Notification permission"
        options={PERMISSION_OPTIONS}
        value={notificationPermission}
        onChange={(value) => device.setState({ notificationPermission: value })}
      />
      <ToggleGroup
        title="Background location permission"
        options={PERMISSION_OPTIONS}
        value={backgroundLocationPermission}
        onChange={(value) => device.setState({ backgroundLocationPermission: value })}
      />
      <select
        aria-label="Enter a geofence"
        value=""
        disabled={regions.length === 0}
        onChange={({ target }) => enterRegion(Number(target.value))}
      >
        <option value="">
          {regions.length > 0 ? 'Enter a geofence…' : 'No geofences: turn on reminders in Settings'}
        </option>
        {regions.map(({ stationId }, index) => (
          <option key={stationId} value={index}>
            {stationsById.get(stationId)?.name}
          </option>
        ))}
      </select>
      {notifications.map(({ stationId, title, body }) => (
        <button
          key={stationId}
          className="notification"
          onClick={() => notifier.tapNotification(stationId)}
        >
          <strong>{title}</strong> {body}
        </button>
      ))}
    </section>
  );
}
