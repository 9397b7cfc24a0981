import colors, { getTint, withOpacity } from "@assets/colors";

// `labelColor` and `detailColor` are colour tokens; the other colours are values for SVG.

const DASH_PATTERN = "4 3";
const IDLE_SEAT_COLOR = withOpacity(colors.textMuted, 0.26);

const createOutlinedLook = (token) => ({
  fill: getTint(colors[token]),
  stroke: colors[token],
  seatColor: withOpacity(colors[token], 0.45),
  labelColor: "text",
  detailColor: token,
});

const createSelectedLook = (token) => ({
  ...createOutlinedLook(token),
  fill: colors[token],
  haloColor: withOpacity(colors[token], 0.2),
  labelColor: "textInverse",
  detailColor: "textInverse",
});

const RESERVED_LOOK = {
  fill: colors.border,
  stroke: colors.border,
  seatColor: IDLE_SEAT_COLOR,
  labelColor: "textMuted",
  detailColor: "text",
};

const STATUS_LOOKS = {
  held: { ...createOutlinedLook("held"), dashPattern: DASH_PATTERN, labelColor: "held" },
  reserved: RESERVED_LOOK,
  unavailable: {
    ...RESERVED_LOOK,
    fill: colors.sheet,
    stroke: withOpacity(colors.textMuted, 0.45),
    hatchColor: withOpacity(colors.textMuted, 0.34),
  },
};

/** Each status differs in more than colour: outlined, dashed, filled or hatched. */
export const getTableLook = ({ table, status, isSelected, isOwnHold }) => {
  const token = table?.kind === "vip" ? "vip" : "accent";
  if (isSelected) {
    return createSelectedLook(token);
  }
  if (status === "free") {
    return { ...createOutlinedLook(token), dashPattern: isOwnHold ? DASH_PATTERN : undefined };
  }
  return STATUS_LOOKS[status];
};
