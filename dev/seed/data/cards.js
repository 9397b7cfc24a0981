import { CARD_GRADIENT_NAMES } from "@khazri/domain/cards";
import { CARD_IDS } from "../seedIds.js";
import { getNightTime } from "../seedTimes.js";
import { REGULAR_IDS } from "./members.js";

const REGULAR_BALANCES = [60000, 150000, 35000, 200000, 12000, 45000, 80000];

const listNamedCards = (now) => {
  const buildEntry = (type, amount, nightOffset, fields) => ({
    type,
    amount,
    at: getNightTime(now, nightOffset, "22:15"),
    ...fields,
  });
  return [
    {
      id: CARD_IDS.leylaBlue,
      userId: "leyla",
      cardNumber: "9940120077334821",
      gradientName: "blue",
      isPrimary: true,
      purchasedAt: getNightTime(now, -314, "22:10"),
      entries: [
        buildEntry("topup", 50000, -90),
        buildEntry("topup", 35000, -31),
        buildEntry("spend", 4390, -9, { description: "Bar" }),
        buildEntry("topup", 50000, -3),
      ],
    },
    {
      id: CARD_IDS.leylaGold,
      userId: "leyla",
      cardNumber: "9940120051860937",
      gradientName: "gold",
      purchasedAt: getNightTime(now, -140, "22:10"),
      entries: [
        buildEntry("topup", 100000, -40, { isReversed: true }),
        buildEntry("topup", 210000, -17),
      ],
    },
    {
      id: CARD_IDS.leylaViolet,
      userId: "leyla",
      cardNumber: "9940120028495510",
      gradientName: "violet",
      purchasedAt: getNightTime(now, -66, "22:10"),
      entries: [buildEntry("topup", 20000, -66)],
    },
    {
      id: CARD_IDS.ilqar,
      userId: "ilqar",
      cardNumber: "9940120063127408",
      gradientName: "blue",
      isPrimary: true,
      purchasedAt: getNightTime(now, -12, "22:10"),
      entries: [buildEntry("topup", 37000, -12)],
    },
  ];
};

const buildRegularCard = (now, userId, index) => {
  const purchasedAt = getNightTime(now, -4 - index * 11, "22:40");
  const amount = REGULAR_BALANCES[index % REGULAR_BALANCES.length];
  return {
    id: `${userId}-card`,
    userId,
    cardNumber: `99401200${31000000 + (index + 1) * 104729}`,
    gradientName: CARD_GRADIENT_NAMES[index % CARD_GRADIENT_NAMES.length],
    isPrimary: true,
    blocked: userId === "kamran",
    purchasedAt,
    entries: [{ type: "topup", amount, at: purchasedAt }],
  };
};

/** Returns the cards with their desk entries. Bill payments come from the reservations. */
export const listCards = (now) => [
  ...listNamedCards(now),
  ...REGULAR_IDS.map((userId, index) => buildRegularCard(now, userId, index)),
];
