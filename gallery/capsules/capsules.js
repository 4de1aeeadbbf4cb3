export default function createCapsules() {
  return {};
}
