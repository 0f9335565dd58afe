import { expect } from "@playwright/test";

/** Waits until the app's photo of that name has real pixels. Its frame is there from the start. */
export async function expectDrawn(page, name) {
  const image = page.getByRole("img", { name }).filter({ visible: true }).first().locator("img");
  await expect.poll(() => image.evaluate(({ naturalWidth }) => naturalWidth)).toBeGreaterThan(0);
}
