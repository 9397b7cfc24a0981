import { useId } from "react";
import { Defs, Line, Pattern, Rect } from "react-native-svg";

const STROKE_WIDTH = 1.5;
const CORNER_RADIUS = 12;
const HATCH_PITCH = 7;

/** The SVG shapes of a table's top in a look of tableLooks, from the origin to `width`, `height`. */
const TableTop = ({ width, height, isRound, look }) => {
  const patternId = useId();
  const outline = {
    x: STROKE_WIDTH / 2,
    y: STROKE_WIDTH / 2,
    width: width - STROKE_WIDTH,
    height: height - STROKE_WIDTH,
    rx: isRound ? width / 2 : CORNER_RADIUS,
    ry: isRound ? height / 2 : CORNER_RADIUS,
  };

  return (
    <>
      <Rect
        {...outline}
        fill={look.fill}
        stroke={look.stroke}
        strokeWidth={STROKE_WIDTH}
        strokeDasharray={look.dashPattern}
      />
      {look.hatchColor && (
        <>
          <Defs>
            <Pattern
              id={patternId}
              width={HATCH_PITCH}
              height={HATCH_PITCH}
              patternUnits="userSpaceOnUse"
            >
              <Line
                x1={0}
                y1={HATCH_PITCH}
                x2={HATCH_PITCH}
                y2={0}
                stroke={look.hatchColor}
                strokeWidth={STROKE_WIDTH}
              />
            </Pattern>
          </Defs>
          <Rect {...outline} fill={`url(#${patternId})`} />
        </>
      )}
    </>
  );
};

export default TableTop;
