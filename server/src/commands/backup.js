import { makeBackup } from "#platform/backup/make";
import { readConfig } from "../config.js";

export default async function backup(folder) {
  const { files, missing } = await makeBackup(readConfig("live"), folder);
  console.log(`Backed up the database and ${Object.keys(files).length} files to ${folder}`);
  if (missing.length === 0) return;
  throw new Error(
    `${missing.length} more files are not in the file store. manifest.json lists them as missing`,
  );
}
