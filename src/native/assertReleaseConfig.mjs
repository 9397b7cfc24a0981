const REQUIRED_FIELDS = ["projectId", "apiKey"];
const REMEDY = 'Copy the values from the Firebase console; see "Release" in docs/phones.md.';

/** Throws unless `firebaseConfig` names a real project. Runs at build time and at app start. */
export const assertReleaseConfig = (firebaseConfig) => {
  const missingFields = REQUIRED_FIELDS.filter((field) => !firebaseConfig[field]?.trim());
  if (missingFields.length > 0) {
    throw new Error(`firebaseConfig.json has no ${missingFields.join(" or ")}. ${REMEDY}`);
  }
  // Firebase reserves this prefix for projects that exist only in the emulators.
  if (firebaseConfig.projectId.startsWith("demo-")) {
    throw new Error(
      `firebaseConfig.json names the emulator project ${firebaseConfig.projectId}. ${REMEDY}`,
    );
  }
};
