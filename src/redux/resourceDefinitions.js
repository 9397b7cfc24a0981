import { watchProfile, watchProfilePhoto } from "@api/services/accountService";
import { watchAnnouncement, watchAnnouncements } from "@api/services/announcementService";
import { watchMemberCards, watchTransactions } from "@api/services/cardService";
import { watchMenuItems, watchReservationSettings, watchVenue } from "@api/services/clubService";
import * as floorService from "@api/services/floorService";
import { watchMembers } from "@api/services/memberService";
import * as nightService from "@api/services/nightService";
import { watchLatestQueueEntry, watchWaitingEntryIds } from "@api/services/queueService";
import * as reservationService from "@api/services/reservationService";

/**
 * Every piece of server data that the app shows.
 *
 * - `subscribe(params, observer)` starts it. `params.userId` defaults to the signed-in user.
 * - `isResident`: with no params, it stays subscribed for the whole session.
 * - `isCached`: that resident data is also written to the offline cache.
 * - `isPublic`: it needs no session.
 * - `isPolled`: it runs only online and in the foreground.
 */
const resourceDefinitions = {
  venue: { subscribe: watchVenue, isResident: true, isCached: true, isPublic: true },
  reservationSettings: { subscribe: watchReservationSettings, isResident: true, isCached: true },
  profile: { subscribe: watchProfile, isResident: true, isCached: true },
  profilePhoto: { subscribe: watchProfilePhoto, isResident: true, isCached: true },
  memberCards: { subscribe: watchMemberCards, isResident: true, isCached: true },
  transactions: { subscribe: watchTransactions, isResident: true, isCached: true },
  announcements: { subscribe: watchAnnouncements, isResident: true, isCached: true },
  activeReservations: {
    subscribe: reservationService.watchActiveReservations,
    isResident: true,
    isCached: true,
  },
  pastReservations: {
    subscribe: reservationService.watchPastReservations,
    isResident: true,
    isCached: true,
  },
  latestQueueEntry: { subscribe: watchLatestQueueEntry, isResident: true },
  halls: { subscribe: floorService.watchHalls, isResident: true },
  mapFeatures: { subscribe: floorService.watchMapFeatures, isResident: true },
  tables: { subscribe: floorService.watchTables, isResident: true },
  menuItems: { subscribe: watchMenuItems, isResident: true },

  announcement: { subscribe: watchAnnouncement },
  reservation: { subscribe: reservationService.watchReservation },
  polledFloor: { subscribe: floorService.pollFloor, isPolled: true },
  tableAvailability: { subscribe: floorService.watchTableAvailability },
  upcomingAvailability: { subscribe: floorService.watchUpcomingAvailability },
  waitingEntryIds: { subscribe: watchWaitingEntryIds },

  members: { subscribe: watchMembers },
  nightReservations: { subscribe: nightService.watchNightReservations },
  nightQueueEntries: { subscribe: nightService.watchNightQueueEntries },
  nightTransactions: { subscribe: nightService.watchNightTransactions },
  pendingReservations: { subscribe: nightService.watchPendingReservations },
  auditEvents: { subscribe: nightService.watchAuditEvents },
};

export default resourceDefinitions;
