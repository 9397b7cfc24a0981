import AsyncStorage from "@react-native-async-storage/async-storage";
import { createTransform } from "redux-persist";
import * as v from "valibot";
import { LANGUAGES } from "@khazri/domain/languages";
import resourceDefinitions from "./resourceDefinitions";
import skipRepeatedWrites from "./skipRepeatedWrites";

/** Raise it with a migration in `restoreCache` whenever a stored shape changes. */
const CACHE_VERSION = 1;

const documentSchema = v.looseObject({ id: v.string() });

/** A corrupt resource is restored as not loaded, so that it cannot take the QR codes with it. */
const createResourceSchema = (dataSchema) =>
  v.optional(v.fallback(v.object({ data: dataSchema }), {}));

const cachedDocumentSchema = createResourceSchema(v.nullable(documentSchema));
const cachedListSchema = createResourceSchema(v.array(documentSchema));

/** The stored slices. A slice that fails its schema is dropped and the others are kept. */
const SLICE_SCHEMAS = {
  device: v.object({ language: v.nullable(v.picklist(LANGUAGES)), rememberMe: v.boolean() }),
  session: v.object({
    isSignedIn: v.boolean(),
    userId: v.nullable(v.string()),
    roleClaim: v.nullable(v.string()),
    signedInAt: v.nullable(v.number()),
    endReason: v.nullable(v.string()),
  }),
  resources: v.object({
    venue: cachedDocumentSchema,
    reservationSettings: createResourceSchema(v.looseObject({ openHour: v.number() })),
    profile: cachedDocumentSchema,
    profilePhoto: cachedDocumentSchema,
    memberCards: cachedListSchema,
    transactions: cachedListSchema,
    announcements: cachedListSchema,
    activeReservations: cachedListSchema,
    pastReservations: cachedListSchema,
  }),
  booking: v.object({
    pendingRequest: v.nullable(
      v.looseObject({ clientRequestId: v.string(), tableId: v.string(), startAt: v.number() }),
    ),
  }),
  pendingTransactions: v.record(
    v.string(),
    v.object({
      clientRequestId: v.string(),
      type: v.string(),
      amount: v.number(),
      submittedAt: v.number(),
    }),
  ),
  notifications: v.object({ isPromptDismissed: v.boolean() }),
};

const pickCachedResources = (resources) =>
  Object.fromEntries(
    Object.entries(resources)
      .filter(([key, { data }]) => resourceDefinitions[key]?.isCached && data !== undefined)
      .map(([key, { data }]) => [key, { data }]),
  );

/** Returns what is stored of a slice. A session that is not remembered leaves nothing on disk. */
const selectStoredSlice = (slice, sliceName, state) => {
  if (sliceName === "device") {
    return slice;
  }
  if (!state.device.rememberMe) {
    return undefined;
  }
  return sliceName === "resources" ? pickCachedResources(slice) : slice;
};

const restoreCache = async (storedState) =>
  Object.fromEntries(
    Object.entries(SLICE_SCHEMAS)
      .map(([sliceName, schema]) => [sliceName, v.safeParse(schema, storedState?.[sliceName])])
      .filter(([, result]) => result.success)
      .map(([sliceName, result]) => [sliceName, result.output]),
  );

/** Returns the redux-persist configuration. */
const createOfflineCache = () => ({
  key: "khazri",
  version: CACHE_VERSION,
  storage: skipRepeatedWrites(AsyncStorage),
  whitelist: Object.keys(SLICE_SCHEMAS),
  transforms: [createTransform(selectStoredSlice)],
  migrate: restoreCache,
  // The default gives up after 5 s and then overwrites the cache with an empty state.
  timeout: 0,
});

export default createOfflineCache;
