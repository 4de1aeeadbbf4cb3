import { readFileSync } from "node:fs";

export const cssUrl = (file) => `url(data:;base64,${readFileSync(file, "base64")})`;

function inter(weight, name) {
  const file = import.meta.resolve(
    `@expo-google-fonts/inter/${weight}${name}/Inter_${weight}${name}.ttf`
  );
  return `@font-face { font-family: Inter; font-weight: ${weight}; src: ${cssUrl(new URL(file))} }`;
}

/** Turns HTML into a phone's screenshot, 1080 pixels wide, for the reader's tests and benchmark. */
export async function openEasel(browser) {
  const page = await browser.newPage({
    viewport: { width: 360, height: 800 },
    deviceScaleFactor: 3
  });
  await page.setContent(
    `<!doctype html><style>body { margin: 0; font: 16px Inter } ${inter(400, "Regular")} ${inter(700, "Bold")}</style>`
  );
  await page.evaluate(() => Promise.all([...document.fonts].map((font) => font.load())));
  return {
    async draw(html, options) {
      await page.evaluate((body) => void (document.body.innerHTML = body), html);
      return page.screenshot({ fullPage: true, ...options });
    },
    close: () => page.close()
  };
}
