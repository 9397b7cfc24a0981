import { combineReducers } from "@reduxjs/toolkit";
import booking from "./slices/bookingSlice";
import connection from "./slices/connectionSlice";
import device from "./slices/deviceSlice";
import notifications from "./slices/notificationsSlice";
import pendingTransactions from "./slices/pendingTransactionsSlice";
import resourceRequests from "./slices/resourceRequestsSlice";
import resources from "./slices/resourcesSlice";
import session, { sessionRevoked, signedIn, signedOut } from "./slices/sessionSlice";

const combinedReducer = combineReducers({
  booking,
  connection,
  device,
  notifications,
  pendingTransactions,
  resourceRequests,
  resources,
  session,
});

/** A lost session keeps its data until the next sign-in, so that Login can offer the cached QR. */
const isUserDataDiscarded = (state, action) =>
  signedOut.match(action) ||
  sessionRevoked.match(action) ||
  (signedIn.match(action) && action.payload.userId !== state.session.userId);

/** The one teardown: every slice that is not listed here returns to its initial state. */
const discardUserData = (state) => ({
  connection: state.connection,
  device: state.device,
  resourceRequests: state.resourceRequests,
  resources: state.resources.venue ? { venue: state.resources.venue } : {},
});

const rootReducer = (state, action) =>
  combinedReducer(isUserDataDiscarded(state, action) ? discardUserData(state) : state, action);

export default rootReducer;
