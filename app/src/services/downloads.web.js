export async function saveAndShare({ downloadUrl, name }) {
  Object.assign(document.createElement("a"), { href: downloadUrl, download: name }).click();
}

// What a browser has downloaded belongs to its user.
export async function forgetDownloads() {}
