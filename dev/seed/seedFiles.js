import { readFileSync } from "node:fs";
import path from "node:path";
import { buildClubDocuments } from "../../scripts/club/buildClubDocuments.js";
import { parseClubFile } from "../../scripts/club/parseClubFile.js";

/** Relative to the project root, where npm scripts run: Jest does not support import.meta. */
const readSeedFile = (fileName) => readFileSync(path.resolve("dev/seed", fileName));

export const club = parseClubFile(readSeedFile("club.json"));

export const TEST_PASSWORD = JSON.parse(readSeedFile("testLogins.json")).password;

export const readPhotoUrl = (userId) =>
  `data:image/jpeg;base64,${readSeedFile(`photos/${userId}.jpg`).toString("base64")}`;

const clubDocuments = buildClubDocuments(club);

export const getClubDocument = (collectionName, id) => {
  const document = clubDocuments[collectionName].find((candidate) => candidate.id === id);
  if (!document) {
    throw new Error(`club.json has no ${collectionName} document with id ${id}.`);
  }
  return document;
};
