import path from "node:path";
import { describeMember, summarizeImport } from "./members/importReport.js";
import { parseMemberFile } from "./members/parseMemberFile.js";
import { saveTemporaryPasswords } from "./members/passwordFile.js";
import { planImport } from "./members/planImport.js";
import { writeMembers } from "./members/writeMembers.js";
import { readInputFile } from "./support/readInputFile.js";
import { runOperatorScript } from "./support/runOperatorScript.js";

/** Names the project, so that a rehearsal's passwords are never taken for the live ones. */
const getDefaultPasswordPath = (filePath, projectId) => {
  const { dir, name } = path.parse(filePath);
  return path.join(dir, `${name}.${projectId}.passwords.csv`);
};

const preparePasswords = async (passwordPath, plans) => {
  const newMembers = plans.filter(({ isNew }) => isNew).map(({ member }) => member);
  if (newMembers.length === 0) {
    return new Map();
  }
  const passwordsByPhone = await saveTemporaryPasswords(passwordPath, newMembers);
  console.log(`Temporary passwords: ${passwordPath} (delete it once they are handed out)`);
  return passwordsByPhone;
};

const importMembers = async ({ values, positionals: [filePath], ...context }) => {
  const { members, ignoredHeaders } = parseMemberFile(await readInputFile(filePath));
  const plans = await planImport(context.database, members);
  if (values["dry-run"]) {
    console.log(members.map(describeMember).join("\n"));
  }
  if (ignoredHeaders.length > 0) {
    console.log(`Ignored columns: ${ignoredHeaders.join(", ")}`);
  }
  console.log(summarizeImport(members, plans));
  if (values["dry-run"] || plans.length === 0) {
    console.log("Nothing was written.");
    return;
  }

  const passwordPath = values.passwords ?? getDefaultPasswordPath(filePath, values.project);
  await writeMembers(context, plans, {
    passwordsByPhone: await preparePasswords(passwordPath, plans),
    onProgress: (writtenCount) => console.log(`Imported ${writtenCount} of ${plans.length}`),
  });
};

await runOperatorScript({
  usage: "npm run import:members -- FILE --project ID [--emulator] [--dry-run] [--passwords FILE]",
  options: { "dry-run": { type: "boolean", default: false }, passwords: { type: "string" } },
  positionalCount: 1,
  run: importMembers,
});
