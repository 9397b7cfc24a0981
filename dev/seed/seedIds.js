export const CARD_IDS = {
  leylaBlue: "leyla-blue",
  leylaGold: "leyla-gold",
  leylaViolet: "leyla-violet",
  ilqar: "ilqar-blue",
};

export const RESERVATION_IDS = {
  leylaUpcoming: "leyla-upcoming",
  leylaPaid: "leyla-paid",
  leylaDiscounted: "leyla-discounted",
  leylaRefunded: "leyla-refunded",
  leylaCancelled: "leyla-cancelled",
  leylaCancelledByClub: "leyla-cancelled-by-club",
  leylaExpired: "leyla-expired",
  leylaNoShow: "leyla-no-show",
  ilqarPaid: "ilqar-paid",
  tonightPending: "tonight-pending",
  tonightPendingVip: "tonight-pending-vip",
  tonightConfirmed: "tonight-confirmed",
  tonightSeated: "tonight-seated",
  tonightSeatedVip: "tonight-seated-vip",
  tonightPaid: "tonight-paid",
  tonightCancelled: "tonight-cancelled",
};
