import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

const folder = () => new Directory(Paths.document, "downloads");

/** Saves a signed link's file, and opens the share sheet, which can also keep it in Files. */
export async function saveAndShare({ downloadUrl, name, mime }) {
  folder().create({ idempotent: true });
  const file = await File.downloadFileAsync(downloadUrl, new File(folder(), name), {
    idempotent: true,
  });
  await shareAsync(file.uri, { mimeType: mime, dialogTitle: name });
}

export async function forgetDownloads() {
  if (folder().exists) folder().delete();
}
