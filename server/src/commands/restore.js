import { restoreBackup } from "#platform/backup/restore";
import { readConfig } from "../config.js";

export default async function restore(folder) {
  const { files, takenAt, isSameSecret } = await restoreBackup(readConfig("live"), folder);
  console.log(`Restored the database and ${Object.keys(files).length} files as at ${takenAt}`);
  if (isSameSecret) return;
  console.warn(
    "SECRET differs from the one in use then, so no authenticator will work. Put it back, or run create-admin",
  );
}
