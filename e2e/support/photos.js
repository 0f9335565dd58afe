import { expect } from "@playwright/test";

/** Waits until the app's photo of that name has real pixels, and gives their width. */
export async function expectDrawn(page, name) {
  const image = page.getByRole("img", { name }).filter({ visible: true }).first().locator("img");
  const width = () => image.evaluate(({ naturalWidth }) => naturalWidth);
  await expect.poll(width).toBeGreaterThan(0);
  return width();
}
