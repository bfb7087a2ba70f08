import type { CollectionReference, Firestore, Timestamp } from 'firebase-admin/firestore';

import type { Role, UserPreferences } from '@domain/accounts/user';
import type { ReportContent, ReportState } from '@domain/reports/report';
import type { StationFields } from '@domain/stations/station';

export interface UserDocument extends UserPreferences {
  authSubject: string;
  role: Role;
  isSuspended?: boolean;
  createdAt: Timestamp;
}

export interface StationDocument extends StationFields {
  source: 'places' | 'user' | 'moderator';
  externalPlaceId?: string;
  /** Fields that a moderator set. An import never overwrites them. */
  moderatedFields?: (keyof StationFields)[];
  updatedAt: Timestamp;
}

export interface ReportDocument extends ReportContent {
  stationId: string;
  /** Removed by account deletion. */
  userId?: string;
  /** `reportLat` and `reportLng` are removed by account deletion and by retention. */
  reportLat?: number;
  reportLng?: number;
  accuracyM: number;
  distanceM: number;
  state: ReportState;
  flags: number;
  createdAt: Timestamp;
  updatedAt: Timestamp;
}

export interface StationStateDocument {
  noGasReportedAt: Timestamp | null;
  updatedAt: Timestamp;
}

/** The collections that several features use. A feature declares its private ones itself. */
export interface Collections {
  users: CollectionReference<UserDocument>;
  stations: CollectionReference<StationDocument>;
  waitReports: CollectionReference<ReportDocument>;
  stationStates: CollectionReference<StationStateDocument>;
}

export function getCollection<Document>(
  firestore: Firestore,
  path: string,
): CollectionReference<Document> {
  return firestore.collection(path) as CollectionReference<Document>;
}

export function getCollections(firestore: Firestore): Collections {
  return {
    users: getCollection(firestore, 'users'),
    stations: getCollection(firestore, 'stations'),
    waitReports: getCollection(firestore, 'waitReports'),
    stationStates: getCollection(firestore, 'stationStates'),
  };
}
