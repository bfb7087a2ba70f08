rules_version = '2';

// A collection without a `match` block is closed to clients. See docs/access.md.
//
// An evaluation error denies the request. So reading a field requires it, a comparison requires a
// number, and `matches` requires a string; `size()` of the map then rules out extra fields.
service cloud.firestore {
  match /databases/{database}/documents {
    function isOwner(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    function getUserPath() {
      return /databases/$(database)/documents/users/$(request.auth.uid);
    }

    // Requires the user document, because an ID token outlives account deletion by up to an hour.
    // True for a missing document too, so that a retried delete succeeds.
    function canChangeDocument() {
      return request.auth != null
        && (resource == null || resource.data.userId == request.auth.uid)
        && exists(getUserPath());
    }

    function canSaveDocument() {
      return canChangeDocument() && request.resource.data.userId == request.auth.uid;
    }

    // The limits are VEHICLE_LIMITS in domain/trips/vehicle.ts.
    function isVehicle(vehicle, fieldCount) {
      return !(false in [
        vehicle.size() == fieldCount,
        vehicle.name.matches('(?s).{1,40}'),
        vehicle.capacityKg >= 3, vehicle.capacityKg <= 20,
        vehicle.mileageKmPerKg >= 5, vehicle.mileageKmPerKg <= 40,
        vehicle.reservePct is int, vehicle.reservePct >= 5, vehicle.reservePct <= 40
      ]);
    }

    match /stations/{stationId} {
      allow read: if true;
    }

    match /users/{userId} {
      function isPreferencesUpdate(user) {
        return user.diff(resource.data).affectedKeys()
            .hasOnly(['displayName', 'language', 'remindersEnabled'])
          && user.get('displayName', '').matches('(?s).{0,60}')
          && user.language in ['gu', 'hi', 'en']
          && user.remindersEnabled is bool;
      }

      allow get: if isOwner(userId);
      allow update: if isOwner(userId) && isPreferencesUpdate(request.resource.data);
    }

    match /vehicles/{vehicleId} {
      allow read: if isOwner(resource.data.userId);
      allow create, update: if canSaveDocument() && isVehicle(request.resource.data, 5);
      allow delete: if canChangeDocument();
    }

    // A request may evaluate 1,000 expressions. With `&&` and helper functions, a trip exceeds that
    // at 4 stops; these two forms fit 8:
    // - `!(false in [a, b])` is `a && b`.
    // - `math.sqrt(x) <= 100` is `0 <= x <= 10,000`, and `math.sqrt(x) <= 10` is `0 <= x <= 100`.
    match /trips/{tripId} {
      function isStop(stop, order) {
        return !(false in [
          stop.size() == 10,
          stop.stationId.matches('[\\w-]{1,128}'),
          stop.order == order,
          math.sqrt(stop.kmFromStart) <= 100,
          math.sqrt(stop.distanceFromRouteKm) <= 10,
          math.sqrt(stop.arrivalFillPct) <= 10,
          math.sqrt(stop.driveMinutes) <= 100,
          math.sqrt(stop.expectedWaitMinutes) <= 10,
          stop.expectedWaitSource.matches('live|typical|default'),
          stop.warnings.join(',').matches(
            '((reported_unavailable|earlier_no_gas|low_pressure|closed_on_arrival|unverified)(,|$)){0,5}'),
          stop.backup == null || !(false in [
            stop.backup.size() == 2,
            stop.backup.stationId.matches('[\\w-]{1,128}'),
            math.sqrt(stop.backup.kmFromStart) <= 100
          ])
        ]);
      }

      function isStopList(stops, count) {
        return !(false in [
          stops is list,
          count <= 8,
          count < 1 || isStop(stops[0], 1),
          count < 2 || isStop(stops[1], 2),
          count < 3 || isStop(stops[2], 3),
          count < 4 || isStop(stops[3], 4),
          count < 5 || isStop(stops[4], 5),
          count < 6 || isStop(stops[5], 6),
          count < 7 || isStop(stops[6], 7),
          count < 8 || isStop(stops[7], 8)
        ]);
      }

      function isGap(gap) {
        return gap == null || !(false in [
          gap.size() == 3,
          math.sqrt(gap.fromKm) <= 100,
          math.sqrt(gap.toKm) <= 100,
          math.sqrt(gap.shortfallKm) <= 100
        ]);
      }

      function isNearestStation(station) {
        return station == null || !(false in [
          station.size() == 2,
          station.stationId.matches('[\\w-]{1,128}'),
          math.sqrt(station.distanceKm) <= 100
        ]);
      }

      function isArrival(arrival) {
        return arrival == null || !(false in [
          arrival.size() == 3,
          math.sqrt(arrival.fillPct) <= 10,
          isNearestStation(arrival.nearestStation),
          arrival.canReachNearestStation is bool
        ]);
      }

      function isTrip(trip) {
        return !(false in [
          trip.size() == 23,
          trip.createdAt == request.time,
          trip.vehicleId == null || trip.vehicleId.matches('[\\w-]{1,128}'),
          isVehicle(trip.vehicle, 4),
          trip.originName == null || trip.originName.matches('(?s).{1,120}'),
          math.abs(trip.originLat) <= 90,
          math.abs(trip.originLng) <= 180,
          trip.destName.matches('(?s).{1,120}'),
          math.abs(trip.destLat) <= 90,
          math.abs(trip.destLng) <= 180,
          trip.startFillPct is int,
          math.sqrt(trip.startFillPct) <= 10,
          trip.status.matches('feasible|infeasible'),
          trip.strategy.matches('fewest_stops|least_time'),
          math.sqrt(trip.routeDistanceKm) <= 100,
          trip.routePolyline.toUtf8().size() <= 40000,
          math.sqrt(trip.driveMinutes) <= 100,
          trip.avoidsMotorways is bool,
          isStopList(trip.stops, trip.stops.size()),
          trip.isTruncated is bool,
          isGap(trip.gap),
          math.sqrt(trip.leastTimeSavingMinutes) <= 100,
          isArrival(trip.arrival),
          isNearestStation(trip.nearestToOrigin)
        ]);
      }

      allow read: if isOwner(resource.data.userId);
      allow create, update: if canSaveDocument() && isTrip(request.resource.data);
      allow delete: if canChangeDocument();
    }

    match /corrections/{correctionId} {
      // The pattern of domain/documentId.ts, which the moderation callables require.
      function isDocumentId(id) {
        return id.matches('[A-Za-z0-9][\\w-]{0,127}');
      }

      function hasLocation(correction) {
        return math.abs(correction.lat) <= 90 && math.abs(correction.lng) <= 180;
      }

      function hasFieldsOfKind(correction) {
        let kind = correction.kind;
        let fieldCount = correction.size();
        return (kind == 'wrong_location' && fieldCount == 8
            && isDocumentId(correction.stationId) && hasLocation(correction))
          || (kind == 'closed' && fieldCount == 6 && isDocumentId(correction.stationId))
          || (kind == 'new_station' && fieldCount == 7 && hasLocation(correction))
          || (kind == 'other' && fieldCount == 6
            && isDocumentId(correction.stationId) && correction.text.trim() != '');
      }

      function canSuggestCorrection(correction) {
        return canSaveDocument()
          && !get(getUserPath()).data.get('isSuspended', false)
          && correction.state == 'pending'
          && correction.createdAt == request.time
          && correction.text.matches('(?s).{0,300}')
          && hasFieldsOfKind(correction);
      }

      allow read: if isOwner(resource.data.userId);
      allow create: if isDocumentId(correctionId) && canSuggestCorrection(request.resource.data);
      // Only a retry of the same write, while the correction is pending.
      allow update: if canSuggestCorrection(request.resource.data)
        && request.resource.data.diff(resource.data).affectedKeys().hasOnly(['createdAt']);
    }
  }
}
