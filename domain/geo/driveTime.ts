/** The speed off the road graph: to and from a station, the origin or the destination. */
export const LOCAL_SPEED_KMH = 30;

export function getDriveMinutes(distanceKm: number, speedKmh: number): number {
  return (distanceKm / speedKmh) * 60;
}
