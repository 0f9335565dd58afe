// Draws the app's icon and splash from the portal's mark.
import { readFile } from "node:fs/promises";
import sharp from "sharp";

const mark = await readFile("server/public/icon.svg", "utf8");

const VARIANTS = {
  splash: [mark, 360],
  // Phones round an icon's corners themselves, and Android crops to the middle two thirds.
  icon: [mark.replace(' rx="22"', ""), 1024],
  "icon-foreground": [
    mark.replace(/<rect[^>]*>/, "").replace("0 0 96 96", "-20 -20 136 136"),
    1024,
  ],
};

for (const [name, [svg, size]] of Object.entries(VARIANTS)) {
  await sharp(Buffer.from(svg), { density: 900 })
    .resize(size)
    .png()
    .toFile(`app/assets/${name}.png`);
}
