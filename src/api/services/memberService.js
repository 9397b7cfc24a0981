import { limit as limitTo, orderBy, where } from "firebase/firestore";
import callFunction from "../callFunction";
import { buildQuery, watchQuery } from "../firestoreReads";
import { PAGE_SIZE } from "../queryLimits";

/** Delivers members by name; with `searchToken`, only those whose `searchTokens` hold it. */
export const watchMembers = ({ searchToken, limit = PAGE_SIZE }, observer) =>
  watchQuery(
    buildQuery(
      "users",
      ...(searchToken ? [where("searchTokens", "array-contains", searchToken)] : []),
      orderBy("displayName"),
      limitTo(limit),
    ),
    observer,
  );

export const findMemberByCard = (request) => callFunction("findMemberByCard", request);
export const createMember = (request) => callFunction("createMember", request);
export const updateMember = (request) => callFunction("updateMember", request);
export const resetMemberPassword = (request) => callFunction("resetMemberPassword", request);
export const setMemberDisabled = (request) => callFunction("setMemberDisabled", request);
export const setMemberRole = (request) => callFunction("setMemberRole", request);
