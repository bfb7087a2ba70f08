const ICON_PATHS = {
  phone: 'M8 2.5h8a2 2 0 0 1 2 2v15a2 2 0 0 1-2 2H8a2 2 0 0 1-2-2v-15a2 2 0 0 1 2-2zM11 18h2',
  email: 'M5 5h14a2 2 0 0 1 2 2v10a2 2 0 0 1-2 2H5a2 2 0 0 1-2-2V7a2 2 0 0 1 2-2zM4 8l8 5 8-5',
  code: 'M5 4h14a2 2 0 0 1 2 2v9a2 2 0 0 1-2 2H8l-5 4V6a2 2 0 0 1 2-2zM8 10.5h.1M12 10.5h.1M16 10.5h.1',
  fingerprint:
    'M4 10a8.2 8.2 0 0 1 16 0M7.5 19Q6.5 16 7 12a5 5 0 0 1 10 0q0 3 1 5M11.5 21q-1.8-4-1.3-9a1.8 1.8 0 0 1 3.6 0q0 5 2 8',
  check: 'M5 13l4.5 4.5L19 7',
  alert: 'M12 3l10 17H2zM12 10v4M12 17v.1',
};

export type IconName = keyof typeof ICON_PATHS;

export function renderIcon(name: IconName): string {
  return `<svg class="icon" viewBox="0 0 24 24" aria-hidden="true"><path d="${ICON_PATHS[name]}"/></svg>`;
}
