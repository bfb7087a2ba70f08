import type { VehicleSpec } from './vehicle';

/** The gas that one litre of a cylinder's water capacity holds at 200 bar. */
const KG_PER_LITRE = 0.15;

/** Real mileage as a share of the manufacturer's claim. */
const REAL_MILEAGE_RATIO = 0.75;

export const DEFAULT_RESERVE_PCT = 10;

const PRESETS = {
  rickshaw: { litres: 30, claimedKmPerKg: 40 },
  alto: { litres: 60, claimedKmPerKg: 32 },
  aura: { litres: 65, claimedKmPerKg: 28 },
  baleno: { litres: 55, claimedKmPerKg: 31 },
  brezza: { litres: 55, claimedKmPerKg: 25 },
  dzire: { litres: 55, claimedKmPerKg: 33 },
  eeco: { litres: 65, claimedKmPerKg: 27 },
  ertiga: { litres: 60, claimedKmPerKg: 26 },
  punch: { litres: 60, claimedKmPerKg: 27 },
  tiago: { litres: 60, claimedKmPerKg: 26 },
  wagonR: { litres: 60, claimedKmPerKg: 34 },
};

export type PresetId = keyof typeof PRESETS;

export const PRESET_IDS = Object.keys(PRESETS) as PresetId[];

export function getPresetSpec(presetId: PresetId): VehicleSpec {
  const { litres, claimedKmPerKg } = PRESETS[presetId];
  return {
    capacityKg: convertLitresToKg(litres),
    mileageKmPerKg: roundToTenth(claimedKmPerKg * REAL_MILEAGE_RATIO),
    reservePct: DEFAULT_RESERVE_PCT,
  };
}

export function convertLitresToKg(litres: number): number {
  return roundToTenth(litres * KG_PER_LITRE);
}

function roundToTenth(value: number): number {
  return Math.round(value * 10) / 10;
}
