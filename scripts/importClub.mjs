import { formatChanges, formatClub } from "./club/formatReport.js";
import { importClub } from "./club/importClub.js";
import { parseClubFile } from "./club/parseClubFile.js";
import { readInputFile } from "./support/readInputFile.js";
import { runOperatorScript } from "./support/runOperatorScript.js";

await runOperatorScript({
  usage: "npm run import:club -- FILE --project PROJECT_ID [--emulator] [--dry-run]",
  options: { "dry-run": { type: "boolean", default: false } },
  positionalCount: 1,
  run: async ({ values, positionals: [filePath], database, now }) => {
    const isDryRun = values["dry-run"];
    const club = parseClubFile(await readInputFile(filePath));
    if (isDryRun) {
      console.log(formatClub(club));
    }
    console.log(formatChanges(await importClub({ database, club, now, isDryRun }), { isDryRun }));
  },
});
