import { expect } from "@playwright/test";
import { tap } from "./faces.js";

/** Opens a page of the console from its menu, unfolding the page's group if need be. */
export async function openMenu(page, group, label) {
  const heading = page.getByRole("menuitem", { name: group, exact: true });
  if ((await heading.getAttribute("aria-expanded")) === "false") await heading.click();
  await tap(page, label, "menuitem");
}

/** Unfolds the whole menu, and gives the address of each of its pages. */
export async function menuPages(page) {
  const menu = page.getByRole("menu", { name: "Pages" });
  const folded = menu
    .getByRole("menuitem", { expanded: false })
    .and(page.locator("[aria-expanded]"));
  await expect(menu.locator("[aria-expanded]").first()).toBeVisible();
  while ((await folded.count()) > 0) await folded.first().click();
  return menu.locator("a").evaluateAll((links) => links.map((link) => link.hash));
}

/** Collects failed requests and logged errors in `faults`. `settled()` waits until all has loaded. */
export function watch(page) {
  const [faults, waiting] = [[], new Set()];
  page.on("request", (request) => waiting.add(request));
  page.on("requestfinished", (request) => waiting.delete(request));
  page.on("requestfailed", (request) => {
    waiting.delete(request);
    const { errorText } = request.failure();
    if (errorText !== "net::ERR_ABORTED") faults.push(`${errorText} ${request.url()}`);
  });
  page.on("response", (answer) => {
    if (answer.status() >= 400) faults.push(`${answer.status()} ${answer.url()}`);
  });
  page.on("console", (message) => message.type() === "error" && faults.push(message.text()));

  const isBusy = () =>
    page.evaluate(async () => {
      for (let frame = 0; frame < 3; frame++) await new Promise(requestAnimationFrame);
      const spinner = "[role=progressbar]:not([aria-valuenow]), .MuiSkeleton-root";
      return Boolean(document.querySelector(spinner)) || document.getAnimations().length > 0;
    });
  const settled = () =>
    expect.poll(async () => (await isBusy()) || waiting.size > 0, { intervals: [30] }).toBe(false);
  return { faults, settled };
}
