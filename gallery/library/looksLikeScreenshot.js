const SCREENSHOT_NAME = /screen[\s_-]?shot|skrin[\s_-]?shot|скрин[\s_-]?шот|снимок[\s_-]+экрана/i;
const PIXEL_SLACK = 2;

const near = (a, b) => Math.abs(a - b) <= PIXEL_SLACK;

/** The rule for systems that do not flag their screenshots. */
export default function looksLikeScreenshot({ name, width, height }, screen) {
  return (
    (near(width, screen.width) && near(height, screen.height)) ||
    (near(width, screen.height) && near(height, screen.width)) ||
    SCREENSHOT_NAME.test(name ?? "")
  );
}
