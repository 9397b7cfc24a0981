/** The night states that carry a mark. */
export const NIGHT_STATE_TONES = { nearlyFull: "warning", full: "danger", closed: "neutral" };
