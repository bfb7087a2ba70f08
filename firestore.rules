rules_version = '2';

// A collection without a `match` block is closed to clients. See docs/access.md.
//
// An evaluation error denies the request. So `map.field` requires the field, a comparison requires
// a number, and `matches` requires a string. An optional field is read with `map.get`.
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

    function isInRange(value, min, max) {
      return value >= min && value <= max;
    }

    function isPosition(lat, lng) {
      return math.abs(lat) <= 90 && math.abs(lng) <= 180;
    }

    // The pattern of domain/documentId.ts.
    function isDocumentId(id) {
      return id.matches('[A-Za-z0-9][\\w-]{0,127}');
    }

    // The limits are VEHICLE_LIMITS in domain/trips/vehicle.ts.
    function hasVehicleValues(vehicle) {
      return vehicle.name.matches('(?s).{1,40}')
        && isInRange(vehicle.capacityKg, 3, 20)
        && isInRange(vehicle.mileageKmPerKg, 5, 40)
        && vehicle.reservePct is int && isInRange(vehicle.reservePct, 5, 40);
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
      function isVehicle(vehicle) {
        let keys = ['userId', 'name', 'capacityKg', 'mileageKmPerKg', 'reservePct'];
        return vehicle.keys().hasOnly(keys) && hasVehicleValues(vehicle);
      }

      allow read: if isOwner(resource.data.userId);
      allow create, update: if canSaveDocument() && isVehicle(request.resource.data);
      allow delete: if canChangeDocument();
    }

    // A request may evaluate 1,000 expressions, and a check on a stop runs 8 times. So the nested
    // values that the app only displays are checked by key alone.
    match /trips/{tripId} {
      function isDistance(km) {
        return km >= 0 && km <= 10000;
      }

      function isLocationName(name) {
        return name.matches('(?s).{1,120}');
      }

      function isStop(stop, order, keys) {
        return stop.keys().hasOnly(keys)
          && isDocumentId(stop.stationId)
          && stop.order == order
          && isDistance(stop.kmFromStart);
      }

      // Rules have no loops.
      function isStopList(stops) {
        let count = stops.size();
        let keys = [
          'stationId', 'order', 'kmFromStart', 'distanceFromRouteKm', 'arrivalFillPct',
          'driveMinutes', 'expectedWaitMinutes', 'expectedWaitSource', 'backup', 'warnings'
        ];
        return stops is list && count <= 8
          && (count < 1 || isStop(stops[0], 1, keys))
          && (count < 2 || isStop(stops[1], 2, keys))
          && (count < 3 || isStop(stops[2], 3, keys))
          && (count < 4 || isStop(stops[3], 4, keys))
          && (count < 5 || isStop(stops[4], 5, keys))
          && (count < 6 || isStop(stops[5], 6, keys))
          && (count < 7 || isStop(stops[6], 7, keys))
          && (count < 8 || isStop(stops[7], 8, keys));
      }

      function isVehicleCopy(vehicle) {
        return vehicle.keys().hasOnly(['name', 'capacityKg', 'mileageKmPerKg', 'reservePct'])
          && hasVehicleValues(vehicle);
      }

      function isGap(gap) {
        return gap.keys().hasOnly(['fromKm', 'toKm', 'shortfallKm'])
          && isDistance(gap.fromKm) && isDistance(gap.toKm) && isDistance(gap.shortfallKm);
      }

      function hasRequiredFields(trip) {
        return trip.createdAt == request.time
          && (trip.vehicleId == null || isDocumentId(trip.vehicleId))
          && isPosition(trip.originLat, trip.originLng)
          && isLocationName(trip.destName)
          && isPosition(trip.destLat, trip.destLng)
          && trip.startFillPct is int && isInRange(trip.startFillPct, 0, 100)
          && isDistance(trip.routeDistanceKm)
          && isStopList(trip.stops)
          && trip.status in ['feasible', 'infeasible'];
      }

      function hasValidOptionalFields(trip) {
        return (trip.get('originName', null) == null || isLocationName(trip.originName))
          && (!('vehicle' in trip) || isVehicleCopy(trip.vehicle))
          && trip.get('routePolyline', '').toUtf8().size() <= 40000
          && (trip.get('gap', null) == null || isGap(trip.gap))
          && trip.get('isTruncated', false) is bool
          && trip.get('strategy', 'fewest_stops') in ['fewest_stops', 'least_time']
          && trip.get('avoidsMotorways', false) is bool
          && trip.get('driveMinutes', 0) >= 0
          && trip.get('leastTimeSavingMinutes', 0) >= 0
          && (trip.get('arrival', null) == null
            || trip.arrival.keys().hasOnly(['fillPct', 'nearestStation', 'canReachNearestStation']))
          && (trip.get('nearestToOrigin', null) == null
            || trip.nearestToOrigin.keys().hasOnly(['stationId', 'distanceKm']));
      }

      function isTrip(trip) {
        let keys = [
          'userId', 'createdAt', 'vehicleId', 'originLat', 'originLng', 'destName', 'destLat',
          'destLng', 'startFillPct', 'routeDistanceKm', 'stops', 'status',
          'originName', 'vehicle', 'routePolyline', 'gap', 'isTruncated', 'strategy',
          'avoidsMotorways', 'driveMinutes', 'leastTimeSavingMinutes', 'arrival', 'nearestToOrigin'
        ];
        return trip.keys().hasOnly(keys) && hasRequiredFields(trip) && hasValidOptionalFields(trip);
      }

      allow read: if isOwner(resource.data.userId);
      allow create, update: if canSaveDocument() && isTrip(request.resource.data);
      allow delete: if canChangeDocument();
    }

    match /corrections/{correctionId} {
      function hasOnlyKindKeys(correction, kindKeys) {
        let commonKeys = ['userId', 'state', 'createdAt', 'kind', 'text'];
        return correction.keys().hasOnly(commonKeys.concat(kindKeys));
      }

      function hasFieldsOfKind(correction) {
        return (correction.kind == 'wrong_location'
            && hasOnlyKindKeys(correction, ['stationId', 'lat', 'lng'])
            && isDocumentId(correction.stationId) && isPosition(correction.lat, correction.lng))
          || (correction.kind == 'closed'
            && hasOnlyKindKeys(correction, ['stationId'])
            && isDocumentId(correction.stationId))
          || (correction.kind == 'new_station'
            && hasOnlyKindKeys(correction, ['lat', 'lng'])
            && isPosition(correction.lat, correction.lng))
          || (correction.kind == 'other'
            && hasOnlyKindKeys(correction, ['stationId'])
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
