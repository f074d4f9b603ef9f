// Generated from server/openapi.json by `npm run generate:api`. Do not edit.
export const FIELD_LIMITS = {
  "createEmailCode": {
    "email": {
      "maxLength": 254
    }
  },
  "createSession": {
    "email": {
      "maxLength": 254
    },
    "locale.countryCode": {
      "minLength": 2,
      "maxLength": 2
    },
    "locale.units": {
      "enum": [
        "metric",
        "imperial"
      ]
    },
    "idToken": {
      "minLength": 1,
      "maxLength": 8192
    },
    "nonce": {
      "minLength": 1,
      "maxLength": 256
    },
    "authorizationCode": {
      "maxLength": 1024
    }
  },
  "updateProfile": {
    "displayName": {
      "minLength": 2,
      "maxLength": 30
    },
    "introduction": {
      "minLength": 0,
      "maxLength": 160
    },
    "countryCode": {
      "minLength": 2,
      "maxLength": 2
    },
    "area": {
      "minLength": 0,
      "maxLength": 80
    },
    "homeTown.lat": {
      "minimum": -90,
      "maximum": 90
    },
    "homeTown.lon": {
      "minimum": -180,
      "maximum": 180
    },
    "homeTown.name": {
      "minLength": 1,
      "maxLength": 120
    },
    "travelRadiusKm": {
      "minimum": 5,
      "maximum": 1000
    },
    "units": {
      "enum": [
        "metric",
        "imperial"
      ]
    },
    "language": {
      "enum": [
        "en",
        "ja"
      ]
    },
    "pushToken": {
      "minLength": 1,
      "maxLength": 255
    }
  },
  "exportAccountData": {
    "cursor": {
      "maxLength": 500
    }
  },
  "listAreas": {
    "countryCode": {
      "minLength": 2,
      "maxLength": 2
    }
  },
  "searchLocations": {
    "lat": {
      "minimum": -90,
      "maximum": 90
    },
    "lon": {
      "minimum": -180,
      "maximum": 180
    },
    "query": {
      "minLength": 1,
      "maxLength": 100
    },
    "kind": {
      "enum": [
        "town"
      ]
    },
    "countryCode": {
      "minLength": 2,
      "maxLength": 2
    }
  },
  "getLocationLabel": {
    "lat": {
      "minimum": -90,
      "maximum": 90
    },
    "lon": {
      "minimum": -180,
      "maximum": 180
    }
  },
  "createRoutePreview": {
    "waypoints": {
      "minItems": 2,
      "maxItems": 100
    },
    "waypoints.lat": {
      "minimum": -90,
      "maximum": 90
    },
    "waypoints.lon": {
      "minimum": -180,
      "maximum": 180
    }
  },
  "previewRouteSource": {
    "coordinates": {
      "minItems": 2,
      "maxItems": 100000
    },
    "coordinates.lat": {
      "minimum": -90,
      "maximum": 90
    },
    "coordinates.lon": {
      "minimum": -180,
      "maximum": 180
    },
    "coordinates.elevationM": {
      "minimum": -100000,
      "maximum": 100000
    },
    "waypoints": {
      "minItems": 2,
      "maxItems": 100
    },
    "waypoints.lat": {
      "minimum": -90,
      "maximum": 90
    },
    "waypoints.lon": {
      "minimum": -180,
      "maximum": 180
    }
  },
  "createRoute": {
    "name": {
      "minLength": 1,
      "maxLength": 60
    },
    "elevationGainM": {
      "minimum": 0,
      "maximum": 30000
    },
    "coordinates": {
      "minItems": 2,
      "maxItems": 100000
    },
    "coordinates.lat": {
      "minimum": -90,
      "maximum": 90
    },
    "coordinates.lon": {
      "minimum": -180,
      "maximum": 180
    },
    "coordinates.elevationM": {
      "minimum": -100000,
      "maximum": 100000
    },
    "waypoints": {
      "minItems": 2,
      "maxItems": 100
    },
    "waypoints.lat": {
      "minimum": -90,
      "maximum": 90
    },
    "waypoints.lon": {
      "minimum": -180,
      "maximum": 180
    }
  },
  "listRoutes": {
    "cursor": {
      "maxLength": 500
    },
    "limit": {
      "minimum": 1,
      "maximum": 100
    }
  },
  "updateRoute": {
    "name": {
      "minLength": 1,
      "maxLength": 60
    },
    "elevationGainM": {
      "minimum": 0,
      "maximum": 30000
    }
  },
  "listCuratedRoutes": {
    "cursor": {
      "maxLength": 500
    },
    "limit": {
      "minimum": 1,
      "maximum": 100
    },
    "area": {
      "enum": [
        "Hokkaido",
        "Aomori",
        "Iwate",
        "Miyagi",
        "Akita",
        "Yamagata",
        "Fukushima",
        "Ibaraki",
        "Tochigi",
        "Gunma",
        "Saitama",
        "Chiba",
        "Tokyo",
        "Kanagawa",
        "Niigata",
        "Toyama",
        "Ishikawa",
        "Fukui",
        "Yamanashi",
        "Nagano",
        "Gifu",
        "Shizuoka",
        "Aichi",
        "Mie",
        "Shiga",
        "Kyoto",
        "Osaka",
        "Hyogo",
        "Nara",
        "Wakayama",
        "Tottori",
        "Shimane",
        "Okayama",
        "Hiroshima",
        "Yamaguchi",
        "Tokushima",
        "Kagawa",
        "Ehime",
        "Kochi",
        "Fukuoka",
        "Saga",
        "Nagasaki",
        "Kumamoto",
        "Oita",
        "Miyazaki",
        "Kagoshima",
        "Okinawa"
      ]
    },
    "tag": {
      "enum": [
        "climb",
        "coast",
        "lake",
        "river",
        "island"
      ]
    },
    "minDistanceKm": {
      "minimum": 0
    },
    "maxDistanceKm": {
      "minimum": 0
    },
    "minDifficulty": {
      "minimum": 1,
      "maximum": 5
    },
    "maxDifficulty": {
      "minimum": 1,
      "maximum": 5
    },
    "sort": {
      "enum": [
        "featured",
        "nearest"
      ]
    },
    "lat": {
      "minimum": -90,
      "maximum": 90
    },
    "lon": {
      "minimum": -180,
      "maximum": 180
    }
  },
  "listAdminRoutes": {
    "cursor": {
      "maxLength": 500
    },
    "limit": {
      "minimum": 1,
      "maximum": 100
    }
  },
  "createCuratedRoute": {
    "cover": {
      "enum": [
        "climb",
        "coast",
        "lake",
        "river",
        "island",
        "arakawa",
        "awaichi",
        "biwaichi",
        "fuji-subaru-line",
        "fujiichi",
        "hamaichi",
        "ishigaki-west-loop",
        "lake-yamanaka",
        "miura-peninsula",
        "norikura-echo-line",
        "ring-ring-road",
        "sakurajima-loop",
        "shimanami-kaido",
        "tamagawa",
        "tokapuchi-400",
        "tottori-uminami-road",
        "toyama-bay",
        "yabitsu-pass"
      ]
    },
    "difficulty": {
      "minimum": 1,
      "maximum": 5
    },
    "texts.en.name": {
      "minLength": 1,
      "maxLength": 60
    },
    "texts.en.regionLabel": {
      "minLength": 0,
      "maxLength": 40
    },
    "texts.en.tagline": {
      "minLength": 0,
      "maxLength": 80
    },
    "texts.en.description": {
      "minLength": 0,
      "maxLength": 1000
    },
    "texts.en.safetyNotes": {
      "minLength": 0,
      "maxLength": 1000
    },
    "texts.en.trainAccess": {
      "minLength": 0,
      "maxLength": 1000
    },
    "texts.ja.name": {
      "minLength": 1,
      "maxLength": 60
    },
    "texts.ja.regionLabel": {
      "minLength": 0,
      "maxLength": 40
    },
    "texts.ja.tagline": {
      "minLength": 0,
      "maxLength": 80
    },
    "texts.ja.description": {
      "minLength": 0,
      "maxLength": 1000
    },
    "texts.ja.safetyNotes": {
      "minLength": 0,
      "maxLength": 1000
    },
    "texts.ja.trainAccess": {
      "minLength": 0,
      "maxLength": 1000
    },
    "highlights": {
      "maxItems": 12
    },
    "highlights.distanceKm": {
      "minimum": 0,
      "maximum": 2000
    },
    "highlights.en.name": {
      "minLength": 1,
      "maxLength": 60
    },
    "highlights.en.description": {
      "minLength": 0,
      "maxLength": 200
    },
    "highlights.ja.name": {
      "minLength": 1,
      "maxLength": 60
    },
    "highlights.ja.description": {
      "minLength": 0,
      "maxLength": 200
    },
    "areas": {
      "maxItems": 47,
      "enum": [
        "Hokkaido",
        "Aomori",
        "Iwate",
        "Miyagi",
        "Akita",
        "Yamagata",
        "Fukushima",
        "Ibaraki",
        "Tochigi",
        "Gunma",
        "Saitama",
        "Chiba",
        "Tokyo",
        "Kanagawa",
        "Niigata",
        "Toyama",
        "Ishikawa",
        "Fukui",
        "Yamanashi",
        "Nagano",
        "Gifu",
        "Shizuoka",
        "Aichi",
        "Mie",
        "Shiga",
        "Kyoto",
        "Osaka",
        "Hyogo",
        "Nara",
        "Wakayama",
        "Tottori",
        "Shimane",
        "Okayama",
        "Hiroshima",
        "Yamaguchi",
        "Tokushima",
        "Kagawa",
        "Ehime",
        "Kochi",
        "Fukuoka",
        "Saga",
        "Nagasaki",
        "Kumamoto",
        "Oita",
        "Miyazaki",
        "Kagoshima",
        "Okinawa"
      ]
    },
    "tags": {
      "maxItems": 5,
      "enum": [
        "climb",
        "coast",
        "lake",
        "river",
        "island"
      ]
    },
    "bestMonths": {
      "maxItems": 12,
      "minimum": 1,
      "maximum": 12
    },
    "line.coordinates": {
      "minItems": 2,
      "maxItems": 100000
    },
    "line.coordinates.lat": {
      "minimum": -90,
      "maximum": 90
    },
    "line.coordinates.lon": {
      "minimum": -180,
      "maximum": 180
    },
    "line.coordinates.elevationM": {
      "minimum": -100000,
      "maximum": 100000
    },
    "line.waypoints": {
      "minItems": 2,
      "maxItems": 100
    },
    "line.waypoints.lat": {
      "minimum": -90,
      "maximum": 90
    },
    "line.waypoints.lon": {
      "minimum": -180,
      "maximum": 180
    },
    "distanceKm": {
      "minimum": 0.1,
      "maximum": 2000
    },
    "elevationGainM": {
      "minimum": 0,
      "maximum": 30000
    }
  },
  "updateCuratedRoute": {
    "cover": {
      "enum": [
        "climb",
        "coast",
        "lake",
        "river",
        "island",
        "arakawa",
        "awaichi",
        "biwaichi",
        "fuji-subaru-line",
        "fujiichi",
        "hamaichi",
        "ishigaki-west-loop",
        "lake-yamanaka",
        "miura-peninsula",
        "norikura-echo-line",
        "ring-ring-road",
        "sakurajima-loop",
        "shimanami-kaido",
        "tamagawa",
        "tokapuchi-400",
        "tottori-uminami-road",
        "toyama-bay",
        "yabitsu-pass"
      ]
    },
    "difficulty": {
      "minimum": 1,
      "maximum": 5
    },
    "texts.en.name": {
      "minLength": 1,
      "maxLength": 60
    },
    "texts.en.regionLabel": {
      "minLength": 0,
      "maxLength": 40
    },
    "texts.en.tagline": {
      "minLength": 0,
      "maxLength": 80
    },
    "texts.en.description": {
      "minLength": 0,
      "maxLength": 1000
    },
    "texts.en.safetyNotes": {
      "minLength": 0,
      "maxLength": 1000
    },
    "texts.en.trainAccess": {
      "minLength": 0,
      "maxLength": 1000
    },
    "texts.ja.name": {
      "minLength": 1,
      "maxLength": 60
    },
    "texts.ja.regionLabel": {
      "minLength": 0,
      "maxLength": 40
    },
    "texts.ja.tagline": {
      "minLength": 0,
      "maxLength": 80
    },
    "texts.ja.description": {
      "minLength": 0,
      "maxLength": 1000
    },
    "texts.ja.safetyNotes": {
      "minLength": 0,
      "maxLength": 1000
    },
    "texts.ja.trainAccess": {
      "minLength": 0,
      "maxLength": 1000
    },
    "highlights": {
      "maxItems": 12
    },
    "highlights.distanceKm": {
      "minimum": 0,
      "maximum": 2000
    },
    "highlights.en.name": {
      "minLength": 1,
      "maxLength": 60
    },
    "highlights.en.description": {
      "minLength": 0,
      "maxLength": 200
    },
    "highlights.ja.name": {
      "minLength": 1,
      "maxLength": 60
    },
    "highlights.ja.description": {
      "minLength": 0,
      "maxLength": 200
    },
    "areas": {
      "maxItems": 47,
      "enum": [
        "Hokkaido",
        "Aomori",
        "Iwate",
        "Miyagi",
        "Akita",
        "Yamagata",
        "Fukushima",
        "Ibaraki",
        "Tochigi",
        "Gunma",
        "Saitama",
        "Chiba",
        "Tokyo",
        "Kanagawa",
        "Niigata",
        "Toyama",
        "Ishikawa",
        "Fukui",
        "Yamanashi",
        "Nagano",
        "Gifu",
        "Shizuoka",
        "Aichi",
        "Mie",
        "Shiga",
        "Kyoto",
        "Osaka",
        "Hyogo",
        "Nara",
        "Wakayama",
        "Tottori",
        "Shimane",
        "Okayama",
        "Hiroshima",
        "Yamaguchi",
        "Tokushima",
        "Kagawa",
        "Ehime",
        "Kochi",
        "Fukuoka",
        "Saga",
        "Nagasaki",
        "Kumamoto",
        "Oita",
        "Miyazaki",
        "Kagoshima",
        "Okinawa"
      ]
    },
    "tags": {
      "maxItems": 5,
      "enum": [
        "climb",
        "coast",
        "lake",
        "river",
        "island"
      ]
    },
    "bestMonths": {
      "maxItems": 12,
      "minimum": 1,
      "maximum": 12
    },
    "line.coordinates": {
      "minItems": 2,
      "maxItems": 100000
    },
    "line.coordinates.lat": {
      "minimum": -90,
      "maximum": 90
    },
    "line.coordinates.lon": {
      "minimum": -180,
      "maximum": 180
    },
    "line.coordinates.elevationM": {
      "minimum": -100000,
      "maximum": 100000
    },
    "line.waypoints": {
      "minItems": 2,
      "maxItems": 100
    },
    "line.waypoints.lat": {
      "minimum": -90,
      "maximum": 90
    },
    "line.waypoints.lon": {
      "minimum": -180,
      "maximum": 180
    },
    "expectedLineHash": {
      "maxLength": 32
    },
    "distanceKm": {
      "minimum": 0.1,
      "maximum": 2000
    },
    "elevationGainM": {
      "minimum": 0,
      "maximum": 30000
    }
  },
  "previewCuratedRouteTrace": {
    "distanceKm": {
      "minimum": 0.1,
      "maximum": 2000
    }
  },
  "listActivities": {
    "cursor": {
      "maxLength": 500
    },
    "limit": {
      "minimum": 1,
      "maximum": 100
    },
    "kind": {
      "enum": [
        "recorded"
      ]
    }
  },
  "createActivity": {
    "distanceKm": {
      "minimum": 0.1,
      "maximum": 500
    },
    "movingTimeS": {
      "minimum": 60,
      "maximum": 86400
    },
    "elevationGainM": {
      "minimum": 0,
      "maximum": 10000
    },
    "source": {
      "enum": [
        "gpx",
        "fit",
        "tcx"
      ]
    },
    "rideType": {
      "enum": [
        "standard",
        "virtual",
        "ebike"
      ]
    },
    "segments": {
      "maxItems": 5000
    },
    "segments.latDeltas": {
      "maxItems": 300000
    },
    "segments.lonDeltas": {
      "maxItems": 300000
    },
    "segments.timeDeltasMs": {
      "maxItems": 300000
    },
    "segments.elevationsM": {
      "maxItems": 300000
    },
    "omittedTimesMs": {
      "maxItems": 300000
    },
    "onManualMatch": {
      "enum": [
        "ask",
        "replace",
        "keep"
      ]
    }
  },
  "updateActivity": {
    "distanceKm": {
      "minimum": 0.1,
      "maximum": 500
    },
    "movingTimeS": {
      "minimum": 60,
      "maximum": 86400
    },
    "elevationGainM": {
      "minimum": 0,
      "maximum": 10000
    }
  },
  "createRide": {
    "title": {
      "minLength": 3,
      "maxLength": 60
    },
    "description": {
      "minLength": 0,
      "maxLength": 2000
    },
    "meetLat": {
      "minimum": -90,
      "maximum": 90
    },
    "meetLon": {
      "minimum": -180,
      "maximum": 180
    },
    "meetLabel": {
      "minLength": 1,
      "maxLength": 120
    },
    "paceMinKmh": {
      "minimum": 5,
      "maximum": 60
    },
    "paceMaxKmh": {
      "minimum": 5,
      "maximum": 60
    },
    "capacity": {
      "minimum": 2,
      "maximum": 50
    },
    "visibility": {
      "enum": [
        "public",
        "friends"
      ]
    },
    "stops": {
      "maxItems": 8
    },
    "stops.kind": {
      "enum": [
        "regroup",
        "food",
        "sight"
      ]
    },
    "stops.name": {
      "minLength": 1,
      "maxLength": 60
    },
    "stops.distanceKm": {
      "minimum": 0,
      "maximum": 2000
    },
    "stops.durationMinutes": {
      "minimum": 1,
      "maximum": 240
    },
    "tags": {
      "maxItems": 3,
      "enum": [
        "no_drop",
        "beginners",
        "women"
      ]
    },
    "bring": {
      "maxItems": 8,
      "enum": [
        "helmet",
        "lights",
        "spare_tube",
        "cash",
        "snacks",
        "warm_layer",
        "lock",
        "train_bag"
      ]
    },
    "weatherCallLeadMinutes": {
      "minimum": 30,
      "maximum": 4320
    },
    "inviteeIds": {
      "maxItems": 20
    }
  },
  "listRides": {
    "cursor": {
      "maxLength": 500
    },
    "limit": {
      "minimum": 1,
      "maximum": 100
    },
    "minDistanceKm": {
      "minimum": 0,
      "maximum": 10000
    },
    "maxDistanceKm": {
      "minimum": 0,
      "maximum": 10000
    },
    "minElevationGainM": {
      "minimum": 0,
      "maximum": 10000
    },
    "maxElevationGainM": {
      "minimum": 0,
      "maximum": 10000
    },
    "minPaceKmh": {
      "minimum": 0,
      "maximum": 10000
    },
    "maxPaceKmh": {
      "minimum": 0,
      "maximum": 10000
    },
    "paceStatus": {
      "enum": [
        "in_band"
      ]
    },
    "tags": {
      "maxItems": 3,
      "enum": [
        "no_drop",
        "beginners",
        "women"
      ]
    },
    "lat": {
      "minimum": -90,
      "maximum": 90
    },
    "lon": {
      "minimum": -180,
      "maximum": 180
    },
    "radiusKm": {
      "minimum": 1,
      "maximum": 1000
    },
    "south": {
      "minimum": -90,
      "maximum": 90
    },
    "west": {
      "minimum": -720,
      "maximum": 720
    },
    "north": {
      "minimum": -90,
      "maximum": 90
    },
    "east": {
      "minimum": -720,
      "maximum": 720
    },
    "sort": {
      "enum": [
        "date",
        "fit",
        "nearest",
        "beginners"
      ]
    }
  },
  "getRide": {
    "lat": {
      "minimum": -90,
      "maximum": 90
    },
    "lon": {
      "minimum": -180,
      "maximum": 180
    }
  },
  "updateRide": {
    "title": {
      "minLength": 3,
      "maxLength": 60
    },
    "description": {
      "minLength": 0,
      "maxLength": 2000
    },
    "meetLat": {
      "minimum": -90,
      "maximum": 90
    },
    "meetLon": {
      "minimum": -180,
      "maximum": 180
    },
    "meetLabel": {
      "minLength": 1,
      "maxLength": 120
    },
    "paceMinKmh": {
      "minimum": 5,
      "maximum": 60
    },
    "paceMaxKmh": {
      "minimum": 5,
      "maximum": 60
    },
    "capacity": {
      "minimum": 2,
      "maximum": 50
    },
    "visibility": {
      "enum": [
        "public",
        "friends"
      ]
    },
    "stops": {
      "maxItems": 8
    },
    "stops.kind": {
      "enum": [
        "regroup",
        "food",
        "sight"
      ]
    },
    "stops.name": {
      "minLength": 1,
      "maxLength": 60
    },
    "stops.distanceKm": {
      "minimum": 0,
      "maximum": 2000
    },
    "stops.durationMinutes": {
      "minimum": 1,
      "maximum": 240
    },
    "tags": {
      "maxItems": 3,
      "enum": [
        "no_drop",
        "beginners",
        "women"
      ]
    },
    "bring": {
      "maxItems": 8,
      "enum": [
        "helmet",
        "lights",
        "spare_tube",
        "cash",
        "snacks",
        "warm_layer",
        "lock",
        "train_bag"
      ]
    },
    "weatherCallLeadMinutes": {
      "minimum": 30,
      "maximum": 4320
    },
    "scope": {
      "enum": [
        "ride",
        "series"
      ]
    }
  },
  "cancelRide": {
    "reason": {
      "minLength": 0,
      "maxLength": 200
    },
    "scope": {
      "enum": [
        "ride",
        "series"
      ]
    }
  },
  "postRideAnnouncement": {
    "text": {
      "minLength": 1,
      "maxLength": 500
    }
  },
  "inviteRiders": {
    "inviteeIds": {
      "minItems": 1,
      "maxItems": 20
    }
  },
  "rateRidePace": {
    "rating": {
      "enum": [
        "slower",
        "as_advertised",
        "faster"
      ]
    }
  },
  "listRecommendations": {
    "cursor": {
      "maxLength": 500
    },
    "limit": {
      "minimum": 1,
      "maximum": 100
    },
    "lat": {
      "minimum": -90,
      "maximum": 90
    },
    "lon": {
      "minimum": -180,
      "maximum": 180
    },
    "sort": {
      "enum": [
        "score",
        "verdict"
      ]
    }
  },
  "listRidePins": {
    "minDistanceKm": {
      "minimum": 0,
      "maximum": 10000
    },
    "maxDistanceKm": {
      "minimum": 0,
      "maximum": 10000
    },
    "minElevationGainM": {
      "minimum": 0,
      "maximum": 10000
    },
    "maxElevationGainM": {
      "minimum": 0,
      "maximum": 10000
    },
    "minPaceKmh": {
      "minimum": 0,
      "maximum": 10000
    },
    "maxPaceKmh": {
      "minimum": 0,
      "maximum": 10000
    },
    "paceStatus": {
      "enum": [
        "in_band"
      ]
    },
    "tags": {
      "maxItems": 3,
      "enum": [
        "no_drop",
        "beginners",
        "women"
      ]
    },
    "lat": {
      "minimum": -90,
      "maximum": 90
    },
    "lon": {
      "minimum": -180,
      "maximum": 180
    },
    "radiusKm": {
      "minimum": 1,
      "maximum": 1000
    },
    "south": {
      "minimum": -90,
      "maximum": 90
    },
    "west": {
      "minimum": -720,
      "maximum": 720
    },
    "north": {
      "minimum": -90,
      "maximum": 90
    },
    "east": {
      "minimum": -720,
      "maximum": 720
    }
  },
  "listMyRides": {
    "cursor": {
      "maxLength": 500
    },
    "limit": {
      "minimum": 1,
      "maximum": 100
    },
    "section": {
      "enum": [
        "upcoming",
        "invited",
        "past"
      ]
    }
  },
  "previewRideTimes": {
    "paceMinKmh": {
      "minimum": 5,
      "maximum": 60
    },
    "paceMaxKmh": {
      "minimum": 5,
      "maximum": 60
    },
    "stops": {
      "maxItems": 8
    },
    "stops.kind": {
      "enum": [
        "regroup",
        "food",
        "sight"
      ]
    },
    "stops.name": {
      "minLength": 1,
      "maxLength": 60
    },
    "stops.distanceKm": {
      "minimum": 0,
      "maximum": 2000
    },
    "stops.durationMinutes": {
      "minimum": 1,
      "maximum": 240
    }
  },
  "getRideAudience": {
    "meetLat": {
      "minimum": -90,
      "maximum": 90
    },
    "meetLon": {
      "minimum": -180,
      "maximum": 180
    },
    "paceMinKmh": {
      "minimum": 5,
      "maximum": 60
    },
    "paceMaxKmh": {
      "minimum": 5,
      "maximum": 60
    }
  },
  "listInviteeCandidates": {
    "meetLat": {
      "minimum": -90,
      "maximum": 90
    },
    "meetLon": {
      "minimum": -180,
      "maximum": 180
    },
    "paceMinKmh": {
      "minimum": 5,
      "maximum": 60
    },
    "paceMaxKmh": {
      "minimum": 5,
      "maximum": 60
    },
    "query": {
      "minLength": 0,
      "maxLength": 30
    }
  },
  "previewRide": {
    "title": {
      "minLength": 3,
      "maxLength": 60
    },
    "description": {
      "minLength": 0,
      "maxLength": 2000
    },
    "meetLat": {
      "minimum": -90,
      "maximum": 90
    },
    "meetLon": {
      "minimum": -180,
      "maximum": 180
    },
    "meetLabel": {
      "minLength": 1,
      "maxLength": 120
    },
    "paceMinKmh": {
      "minimum": 5,
      "maximum": 60
    },
    "paceMaxKmh": {
      "minimum": 5,
      "maximum": 60
    },
    "capacity": {
      "minimum": 2,
      "maximum": 50
    },
    "visibility": {
      "enum": [
        "public",
        "friends"
      ]
    },
    "stops": {
      "maxItems": 8
    },
    "stops.kind": {
      "enum": [
        "regroup",
        "food",
        "sight"
      ]
    },
    "stops.name": {
      "minLength": 1,
      "maxLength": 60
    },
    "stops.distanceKm": {
      "minimum": 0,
      "maximum": 2000
    },
    "stops.durationMinutes": {
      "minimum": 1,
      "maximum": 240
    },
    "tags": {
      "maxItems": 3,
      "enum": [
        "no_drop",
        "beginners",
        "women"
      ]
    },
    "bring": {
      "maxItems": 8,
      "enum": [
        "helmet",
        "lights",
        "spare_tube",
        "cash",
        "snacks",
        "warm_layer",
        "lock",
        "train_bag"
      ]
    },
    "weatherCallLeadMinutes": {
      "minimum": 30,
      "maximum": 4320
    },
    "inviteeIds": {
      "maxItems": 20
    }
  },
  "searchRiders": {
    "query": {
      "minLength": 0,
      "maxLength": 100
    }
  },
  "listSimilarRiders": {
    "limit": {
      "minimum": 1,
      "maximum": 50
    }
  },
  "listFriends": {
    "cursor": {
      "maxLength": 500
    },
    "limit": {
      "minimum": 1,
      "maximum": 100
    },
    "query": {
      "minLength": 0,
      "maxLength": 100
    }
  },
  "listFriendRequests": {
    "cursor": {
      "maxLength": 500
    },
    "limit": {
      "minimum": 1,
      "maximum": 100
    },
    "direction": {
      "enum": [
        "received",
        "sent"
      ]
    }
  },
  "listBlockedRiders": {
    "cursor": {
      "maxLength": 500
    },
    "limit": {
      "minimum": 1,
      "maximum": 100
    }
  },
  "createReport": {
    "subjectType": {
      "enum": [
        "rider",
        "photo",
        "introduction",
        "ride",
        "message",
        "announcement"
      ]
    },
    "reason": {
      "enum": [
        "harassment",
        "offensive",
        "spam",
        "unsafe",
        "other"
      ]
    },
    "comment": {
      "minLength": 0,
      "maxLength": 500
    }
  },
  "listReports": {
    "cursor": {
      "maxLength": 500
    },
    "limit": {
      "minimum": 1,
      "maximum": 100
    },
    "status": {
      "enum": [
        "open",
        "resolved"
      ]
    }
  },
  "resolveReport": {
    "resolution": {
      "enum": [
        "dismissed",
        "content_removed",
        "suspended"
      ]
    }
  },
  "listSuspensions": {
    "cursor": {
      "maxLength": 500
    },
    "limit": {
      "minimum": 1,
      "maximum": 100
    }
  },
  "listChatMessages": {
    "cursor": {
      "maxLength": 500
    },
    "limit": {
      "minimum": 1,
      "maximum": 100
    }
  },
  "listNotifications": {
    "cursor": {
      "maxLength": 500
    },
    "limit": {
      "minimum": 1,
      "maximum": 100
    }
  },
  "markNotificationsRead": {
    "ids": {
      "maxItems": 100
    },
    "subjectType": {
      "enum": [
        "ride",
        "chat",
        "friendship",
        "rider",
        "challenge",
        "battle"
      ]
    }
  },
  "listChallenges": {
    "period": {
      "enum": [
        "current",
        "previous"
      ]
    }
  },
  "listBadges": {
    "cursor": {
      "maxLength": 500
    },
    "limit": {
      "minimum": 1,
      "maximum": 100
    }
  },
  "createChallenge": {
    "title": {
      "minLength": 1,
      "maxLength": 60
    },
    "titleJa": {
      "minLength": 0,
      "maxLength": 60
    },
    "kind": {
      "enum": [
        "sprint",
        "rally",
        "route"
      ]
    },
    "metric": {
      "enum": [
        "distance",
        "time",
        "elevation",
        "rides"
      ]
    },
    "target": {
      "minimum": 0.1,
      "maximum": 3000000
    },
    "basePoints": {
      "minimum": 1,
      "maximum": 100000
    },
    "difficulty": {
      "minimum": 1,
      "maximum": 5
    }
  },
  "updateChallenge": {
    "title": {
      "minLength": 1,
      "maxLength": 60
    },
    "titleJa": {
      "minLength": 0,
      "maxLength": 60
    },
    "kind": {
      "enum": [
        "sprint",
        "rally",
        "route"
      ]
    },
    "metric": {
      "enum": [
        "distance",
        "time",
        "elevation",
        "rides"
      ]
    },
    "target": {
      "minimum": 0.1,
      "maximum": 3000000
    },
    "basePoints": {
      "minimum": 1,
      "maximum": 100000
    },
    "difficulty": {
      "minimum": 1,
      "maximum": 5
    }
  },
  "listBattles": {
    "cursor": {
      "maxLength": 500
    },
    "limit": {
      "minimum": 1,
      "maximum": 100
    },
    "section": {
      "enum": [
        "all",
        "pending",
        "active",
        "finished"
      ]
    }
  },
  "createBattle": {
    "metric": {
      "enum": [
        "distance",
        "elevation",
        "time"
      ]
    },
    "stake": {
      "minimum": 1,
      "maximum": 1000000000
    }
  },
  "getLeaderboard": {
    "cursor": {
      "maxLength": 500
    },
    "limit": {
      "minimum": 1,
      "maximum": 100
    },
    "scope": {
      "enum": [
        "friends",
        "all"
      ]
    },
    "period": {
      "enum": [
        "month",
        "all"
      ]
    }
  },
  "getPointsHistory": {
    "cursor": {
      "maxLength": 500
    },
    "limit": {
      "minimum": 1,
      "maximum": 100
    }
  }
};
