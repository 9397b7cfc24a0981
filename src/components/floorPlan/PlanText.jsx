import AppText from "../AppText";

/** Text on the plan. It grows with the plan's zoom, so it ignores the system's text size. */
const PlanText = (textProps) => (
  <AppText
    variant="caption"
    align="center"
    allowFontScaling={false}
    numberOfLines={1}
    {...textProps}
  />
);

export default PlanText;
