export default function createCleanup() {
  return {};
}
