import { Circle, Path } from "react-native-svg";

/** How far the seats reach beyond the table's top, in hall units. */
export const SEAT_MARGIN = 8;

const SEAT_OFFSET = 4.5;
const CHAIR_RADIUS = 3;
const MAX_CHAIR_COUNT = 12;
const SOFA_WIDTH = 4;
const SOFA_RADIUS = 12;

const getRoundChairCenter = ({ w, h }, index, chairCount) => {
  const angle = ((index + 0.5) / chairCount) * 2 * Math.PI;
  return {
    cx: w / 2 + (w / 2 + SEAT_OFFSET) * Math.sin(angle),
    cy: h / 2 - (h / 2 + SEAT_OFFSET) * Math.cos(angle),
  };
};

const getRectChairCenter = ({ w, h }, index, chairCount) => ({
  cx: (w * (Math.floor(index / 2) + 1)) / (Math.ceil(chairCount / 2) + 1),
  cy: index % 2 === 0 ? -SEAT_OFFSET : h + SEAT_OFFSET,
});

const buildSofaPath = ({ w, h }) => {
  const [left, right, bottom] = [-SEAT_OFFSET, w + SEAT_OFFSET, h + SEAT_OFFSET];
  return [
    `M${left} ${h / 5} V${bottom - SOFA_RADIUS}`,
    `Q${left} ${bottom} ${left + SOFA_RADIUS} ${bottom} H${right - SOFA_RADIUS}`,
    `Q${right} ${bottom} ${right} ${bottom - SOFA_RADIUS} V${h / 5}`,
  ].join(" ");
};

/** The SVG shapes of a VIP table's sofa, or of one chair for each seat. */
const TableSeats = ({ table, color }) => {
  if (table.kind === "vip" && table.shape === "rect") {
    return (
      <Path
        d={buildSofaPath(table)}
        fill="none"
        stroke={color}
        strokeWidth={SOFA_WIDTH}
        strokeLinecap="round"
      />
    );
  }

  const chairCount = Math.min(table.seats, MAX_CHAIR_COUNT);
  const getChairCenter = table.shape === "round" ? getRoundChairCenter : getRectChairCenter;
  return Array.from({ length: chairCount }, (_, index) => (
    <Circle
      key={index}
      {...getChairCenter(table, index, chairCount)}
      r={CHAIR_RADIUS}
      fill={color}
    />
  ));
};

export default TableSeats;
