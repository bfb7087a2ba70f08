rules_version = '2';

// A collection without a `match` block is closed to clients. See docs/access.md.
//
// A request may evaluate 1,000 expressions, and a trip with 8 stops needs most of them. So the
// validators rely on two errors that deny a request: reading a missing field, and comparing a
// non-number with a number. `size()` then rules out extra fields.
service cloud.firestore {
  match /databases/{database}/documents {
    function isOwner(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    function getUserPath() {
      return /databases/$(database)/documents/users/$(request.auth.uid);
    }

    // An ID token outlives account deletion by up to an hour.
    function hasAccount() {
      return request.auth != null && exists(getUserPath());
    }

    // True for a missing document too, so that a retried delete succeeds.
    function canChangeDocument() {
      return hasAccount() && (resource == null || isOwner(resource.data.userId));
    }

    function canSaveDocument() {
      return canChangeDocument() && isOwner(request.resource.data.userId);
    }

    function getChangedFields() {
      return request.resource.data.diff(resource.data).affectedKeys();
    }

    function isText(value, minLength, maxLength) {
      return value is string && value.size() >= minLength && value.size() <= maxLength;
    }

    function isDocumentId(value) {
      return value.matches('[A-Za-z0-9][\\w-]{0,127}');
    }

    function isCoordinates(lat, lng) {
      return math.abs(lat) <= 90 && math.abs(lng) <= 180;
    }

    function hasVehicleFields(vehicle) {
      return isText(vehicle.name, 1, 40)
        && vehicle.capacityKg >= 3 && vehicle.capacityKg <= 20
        && vehicle.mileageKmPerKg >= 5 && vehicle.mileageKmPerKg <= 40
        && vehicle.reservePct is int && vehicle.reservePct >= 5 && vehicle.reservePct <= 40;
    }

    match /stations/{stationId} {
      allow read: if true;
    }

    match /users/{userId} {
      function hasValidPreferences(user) {
        return isText(user.get('displayName', ''), 0, 60)
          && user.language in ['gu', 'hi', 'en']
          && user.remindersEnabled is bool;
      }

      allow get: if isOwner(userId);
      allow update: if isOwner(userId)
        && getChangedFields().hasOnly(['displayName', 'language', 'remindersEnabled'])
        && hasValidPreferences(request.resource.data);
    }

    match /vehicles/{vehicleId} {
      allow read: if isOwner(resource.data.userId);
      allow create, update: if canSaveDocument()
        && request.resource.data.size() == 5
        && hasVehicleFields(request.resource.data);
      allow delete: if canChangeDocument();
    }

    match /trips/{tripId} {
      function isUpTo(value, max) {
        return value >= 0 && value <= max;
      }

      function isBackup(backup) {
        return backup == null
          || (backup.size() == 2 && isDocumentId(backup.stationId) && isUpTo(backup.kmFromStart, 10000));
      }

      function isStop(stop, order) {
        return stop.size() == 10
          && isDocumentId(stop.stationId)
          && stop.order == order
          && isUpTo(stop.kmFromStart, 10000)
          && isUpTo(stop.distanceFromRouteKm, 100)
          && isUpTo(stop.arrivalFillPct, 100)
          && isUpTo(stop.driveMinutes, 20000)
          && isUpTo(stop.expectedWaitMinutes, 60)
          && stop.expectedWaitSource.matches('live|typical|default')
          && isBackup(stop.backup)
          && stop.warnings.join(',').matches('((reported_unavailable|earlier_no_gas|low_pressure|closed_on_arrival|unverified)(,|$)){0,5}');
      }

      function isStopList(stops) {
        let count = stops.size();
        return stops is list && count <= 8
          && (count < 1 || isStop(stops[0], 1))
          && (count < 2 || isStop(stops[1], 2))
          && (count < 3 || isStop(stops[2], 3))
          && (count < 4 || isStop(stops[3], 4))
          && (count < 5 || isStop(stops[4], 5))
          && (count < 6 || isStop(stops[5], 6))
          && (count < 7 || isStop(stops[6], 7))
          && (count < 8 || isStop(stops[7], 8));
      }

      function isGap(gap) {
        return gap == null || (gap.size() == 3
          && isUpTo(gap.fromKm, 10000) && isUpTo(gap.toKm, 10000) && isUpTo(gap.shortfallKm, 10000));
      }

      function isNearestStation(station) {
        return station == null
          || (station.size() == 2 && isDocumentId(station.stationId) && isUpTo(station.distanceKm, 10000));
      }

      function isArrival(arrival) {
        return arrival == null || (arrival.size() == 3
          && isUpTo(arrival.fillPct, 100)
          && isNearestStation(arrival.nearestStation)
          && arrival.canReachNearestStation is bool);
      }

      function isTrip(trip) {
        return trip.size() == 23
          && trip.createdAt == request.time
          && (trip.vehicleId == null || isDocumentId(trip.vehicleId))
          && trip.vehicle.size() == 4 && hasVehicleFields(trip.vehicle)
          && (trip.originName == null || isText(trip.originName, 1, 120))
          && isCoordinates(trip.originLat, trip.originLng)
          && isText(trip.destName, 1, 120)
          && isCoordinates(trip.destLat, trip.destLng)
          && trip.startFillPct is int && isUpTo(trip.startFillPct, 100)
          && trip.status in ['feasible', 'infeasible']
          && trip.strategy in ['fewest_stops', 'least_time']
          && isUpTo(trip.routeDistanceKm, 10000)
          && isText(trip.routePolyline, 0, 40000)
          && isUpTo(trip.driveMinutes, 20000)
          && trip.avoidsMotorways is bool
          && isStopList(trip.stops)
          && trip.isTruncated is bool
          && isGap(trip.gap)
          && isUpTo(trip.leastTimeSavingMinutes, 20000)
          && isArrival(trip.arrival)
          && isNearestStation(trip.nearestToOrigin);
      }

      allow read: if isOwner(resource.data.userId);
      allow create, update: if canSaveDocument() && isTrip(request.resource.data);
      allow delete: if canChangeDocument();
    }

    match /corrections/{correctionId} {
      function hasFieldsOfKind(correction) {
        let kind = correction.kind;
        let fieldCount = correction.size();
        return (kind == 'wrong_location' && fieldCount == 8 && isDocumentId(correction.stationId)
            && isCoordinates(correction.lat, correction.lng))
          || (kind == 'closed' && fieldCount == 6 && isDocumentId(correction.stationId))
          || (kind == 'new_station' && fieldCount == 7
            && isCoordinates(correction.lat, correction.lng))
          || (kind == 'other' && fieldCount == 6 && isDocumentId(correction.stationId)
            && correction.text.trim() != '');
      }

      function canSuggest(correction) {
        return canSaveDocument()
          && !get(getUserPath()).data.get('isSuspended', false)
          && correction.state == 'pending'
          && correction.createdAt == request.time
          && isText(correction.text, 0, 300)
          && hasFieldsOfKind(correction);
      }

      allow read: if isOwner(resource.data.userId);
      allow create: if canSuggest(request.resource.data);
      // A retry of the same write, while the correction is pending.
      allow update: if canSuggest(request.resource.data)
        && getChangedFields().hasOnly(['createdAt']);
    }
  }
}
