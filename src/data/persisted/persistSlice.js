import { createMigrate, createTransform, persistReducer } from 'redux-persist';
import { API_CHECKSUM } from '../generated/operations';
import { limitSavedChats } from './limitSavedChats';
import {
  accountDataSchema,
  chatMessagesSchema,
  offlineCacheSchema,
  pendingLinkSchema,
  sessionSchema,
} from './schemas';

const CACHE_WRITE_THROTTLE_MS = 100;

const SESSION_MIGRATIONS = {
  // Version 1 derived `hasCuratedRoutes` from the country. The next fetched profile replaces it.
  2: ({ profile, ...session }) => ({
    ...session,
    profile: profile && { hasCuratedRoutes: profile.countryCode === 'JP', ...profile },
  }),
};

/** The server also finds a ride that was published with `rideId` as its Idempotency-Key. */
function convertKeyToRideId({ idempotencyKey, unconfirmedBodies, ...draft }) {
  return { rideId: idempotencyKey, isUnconfirmed: unconfirmedBodies?.length > 0, ...draft };
}

const ACCOUNT_DATA_MIGRATIONS = {
  2: state => {
    for (const values of Object.values(state.valuesByAccountId ?? {})) {
      if (values?.rideDraft) {
        values.rideDraft = convertKeyToRideId(values.rideDraft);
      }
    }
    return state;
  },
};

async function discardOtherVersions(storedState, currentVersion) {
  return storedState?._persist.version === currentVersion ? storedState : undefined;
}

// Responses saved under another API contract may lack fields that the screens now read.
const CACHE_OPTIONS = {
  version: API_CHECKSUM,
  migrate: discardOtherVersions,
  throttle: CACHE_WRITE_THROTTLE_MS,
};

const OPTIONS_BY_SLICE_NAME = {
  session: { schema: sessionSchema, version: 2, migrate: createMigrate(SESSION_MIGRATIONS) },
  accountData: {
    schema: accountDataSchema,
    version: 2,
    migrate: createMigrate(ACCOUNT_DATA_MIGRATIONS),
  },
  pendingLink: { schema: pendingLinkSchema, version: 1, migrate: discardOtherVersions },
  offlineCache: { ...CACHE_OPTIONS, schema: offlineCacheSchema },
  chatMessages: {
    ...CACHE_OPTIONS,
    schema: chatMessagesSchema,
    transforms: [createTransform(limitSavedChats, null, { whitelist: ['chatsByRideId'] })],
  },
};

/** Returns the slice's reducer, which keeps the fields of the slice's schema in `storage`. */
export function persistSlice(slice, storage) {
  const { schema, migrate, ...options } = OPTIONS_BY_SLICE_NAME[slice.name];

  async function readStoredState(storedState, currentVersion) {
    return schema.optional().parse(await migrate(storedState, currentVersion));
  }

  const configuration = {
    key: slice.name,
    storage,
    whitelist: Object.keys(schema.shape),
    migrate: readStoredState,
    // With a timeout, a slow read would start from empty state and overwrite what is stored.
    timeout: 0,
    ...options,
  };
  return persistReducer(configuration, slice.reducer);
}
