export default function useScreenshotActions() {
  return [];
}
