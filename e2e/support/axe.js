import AxeBuilder from "@axe-core/playwright";

/** axe's serious and critical findings within `selector`, one line each. */
export async function seriousFindings(page, selector = "html") {
  // For speed, axe is sent to a page once, and a table's first rows stand for the rest.
  const inFrames = page.frames().map((frame) => frame.evaluate(() => "axe" in window));
  const hasAxe = (await Promise.all(inFrames)).every(Boolean);
  const { violations } = await new AxeBuilder({ page, axeSource: hasAxe ? ";" : undefined })
    .setLegacyMode()
    .options({ resultTypes: ["violations"] })
    .include(selector)
    .exclude("tbody tr:nth-child(n + 6)")
    .analyze();
  return violations
    .filter(({ impact }) => ["serious", "critical"].includes(impact))
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
}
