import { expect, it } from 'vitest';

import { buildDirectionsUrl } from '@/utils/googleMapsUrl';

const destination = { lat: 22.2442, lng: 68.9685 };

it('omits the origin so that Google Maps starts from the current location', () => {
  expect(buildDirectionsUrl({ destination })).toBe(
    'https://www.google.com/maps/dir/?api=1&destination=22.2442%2C68.9685&travelmode=driving',
  );
});

it('joins waypoints in order with an encoded pipe', () => {
  const waypoints = [
    { lat: 22.5, lng: 71.8 },
    { lat: 22.56, lng: 70.4 },
  ];
  expect(buildDirectionsUrl({ destination, waypoints })).toContain(
    'waypoints=22.5%2C71.8%7C22.56%2C70.4',
  );
});

it('passes avoid=highways for a route without motorways', () => {
  expect(buildDirectionsUrl({ destination, avoidsMotorways: true })).toContain('avoid=highways');
});
