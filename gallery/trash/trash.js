export default function createTrash() {
  return {};
}
