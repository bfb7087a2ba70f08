import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { shallow } from 'zustand/shallow';

import { DEFAULT_FIX } from '@dev/browser/fakes/simulatedDevice';
import type { PreviewApi } from '@dev/browser/startPreviewApp';

import { ToggleGroup } from './ToggleGroup';

const LOCATION_OPTIONS = [
  { label: 'Ahmedabad centre', value: DEFAULT_FIX },
  { label: 'Surat', value: { ...DEFAULT_FIX, lat: 21.1702, lng: 72.8311 } },
  { label: 'Rajkot', value: { ...DEFAULT_FIX, lat: 22.3039, lng: 70.8022 } },
  { label: 'Rann of Kutch', value: { ...DEFAULT_FIX, lat: 24.15, lng: 69.3 } },
];

const ACCURACY_OPTIONS = [
  { label: '20 m', value: 20 },
  { label: '500 m', value: 500 },
];

export const PERMISSION_OPTIONS = [
  { label: 'Not asked', value: 'undetermined' },
  { label: 'Granted', value: 'granted' },
  { label: 'Denied', value: 'denied' },
] as const;

const NETWORK_OPTIONS = [
  { label: 'Online', value: true },
  { label: 'Offline', value: false },
];

export function DeviceControls({ preview }: { preview: PreviewApi }): ReactNode {
  const { device, runtime } = preview;
  const { fix, isOnline, locationPermission } = useStore(device);
  const stations = useStore(runtime.stores.stations, (state) => state.stations);
  const currentStation = stations.find(({ lat, lng }) => lat === fix.lat && lng === fix.lng);

  function moveToStation(stationId: string): void {
    const station = stations.find(({ id }) => id === stationId);
    if (station) device.setState({ fix: { ...fix, lat: station.lat, lng: station.lng } });
  }

  return (
    <section>
      <ToggleGroup
        title="Location"
        options={LOCATION_OPTIONS}
        value={LOCATION_OPTIONS.find(({ value }) => shallow(value, fix))?.value ?? fix}
        onChange={(value) => device.setState({ fix: value })}
      />
      <select
        aria-label="Stand at a pump"
        value={currentStation?.id ?? ''}
        onChange={({ target }) => moveToStation(target.value)}
      >
        <option value="">Stand at a pump…</option>
        {stations
          .toSorted((first, second) => first.name.localeCompare(second.name))
          .map(({ id, name }) => (
            <option key={id} value={id}>
              {name}
            </option>
          ))}
      </select>
      <ToggleGroup
        title="Location accuracy"
        options={ACCURACY_OPTIONS}
        value={fix.accuracyM}
        onChange={(accuracyM) => device.setState({ fix: { ...fix, accuracyM } })}
      />
      <ToggleGroup
        title="Location permission"
        options={PERMISSION_OPTIONS}
        value={locationPermission}
        onChange={(value) => device.setState({ locationPermission: value })}
      />
      <ToggleGroup
        title="Network"
        options={NETWORK_OPTIONS}
        value={isOnline}
        onChange={(value) => device.setState({ isOnline: value })}
      />
    </section>
  );
}
