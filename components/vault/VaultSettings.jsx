export default function VaultSettings() {
  return null;
}
