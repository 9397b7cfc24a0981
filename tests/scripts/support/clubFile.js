import { readFileSync } from "node:fs";

export const EXAMPLE_CLUB_PATH = "scripts/club/exampleClub.json";

/** Returns the bytes of the example club file after `editClub` has changed its parsed JSON. */
export const buildClubFile = (editClub = () => {}) => {
  const club = JSON.parse(readFileSync(EXAMPLE_CLUB_PATH, "utf8"));
  editClub(club);
  return Buffer.from(JSON.stringify(club));
};
