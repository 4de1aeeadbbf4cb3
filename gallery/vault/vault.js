export default function createVault() {
  return {};
}
