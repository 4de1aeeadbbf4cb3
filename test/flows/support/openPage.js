const PATIENCE = 30_000;

function enlargeText(scale) {
  const sheet = new CSSStyleSheet();
  sheet.replaceSync(`
    html { text-size-adjust: ${scale * 100}% !important }
    [style*="Icons"] { text-size-adjust: 100% }
  `);
  document.adoptedStyleSheets.push(sheet);
}

/** A page with a phone's screen, in a browser context of its own. */
export default async function openPage(browser, options) {
  const { viewport = { width: 390, height: 844 }, scale = 1, timeZone = "Asia/Tashkent" } = options;
  const { touch = false, textScale, insets, cpuSlowdown } = options;
  const context = await browser.newContext({
    viewport,
    deviceScaleFactor: scale,
    timezoneId: timeZone,
    hasTouch: touch,
    isMobile: Boolean(textScale)
  });
  context.setDefaultTimeout(PATIENCE);
  if (textScale) await context.addInitScript(enlargeText, textScale);
  const page = await context.newPage();
  const cdp = await context.newCDPSession(page);
  if (insets) await cdp.send("Emulation.setSafeAreaInsetsOverride", { insets });
  if (cpuSlowdown) await cdp.send("Emulation.setCPUThrottlingRate", { rate: cpuSlowdown });
  return { context, page, cdp };
}
