import './systemScreens.css';

import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import type { SimulatedCar } from '@dev/browser/fakes/simulatedCar';

import { ToggleGroup } from './ToggleGroup';

const CONNECTION_OPTIONS = [
  { label: 'Disconnected', value: false },
  { label: 'Connected', value: true },
];

export function CarControls({ car }: { car: SimulatedCar }): ReactNode {
  const { isConnected, list, station } = useStore(car.store);
  const screen = station ?? list;
  return (
    <section>
      <ToggleGroup
        title="Car display"
        options={CONNECTION_OPTIONS}
        value={isConnected}
        onChange={car.setConnected}
      />
      {isConnected && screen && (
        <div className="car" role="region" aria-label="Car screen">
          <header>
            {station && (
              <button aria-label="Back" onClick={car.closeStation}>
                ←
              </button>
            )}
            <h2>{screen.title}</h2>
          </header>
          {screen.rows.map(({ title, detail, stationId }) => (
            <button
              key={title}
              className="row"
              disabled={!stationId}
              onClick={() => stationId && list?.onSelectStation(stationId)}
            >
              <strong>{title}</strong> {detail}
            </button>
          ))}
          {station && (
            <button className="action" onClick={station.onDirections}>
              {station.directionsLabel}
            </button>
          )}
        </div>
      )}
    </section>
  );
}
