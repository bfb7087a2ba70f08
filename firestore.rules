rules_version = '2';

service cloud.firestore {
  match /databases/{database}/documents {
    match /stations/{stationId} {
      allow read: if true;
    }
  }
}
