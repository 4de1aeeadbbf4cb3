export default function ScreenshotDetails() {
  return null;
}
