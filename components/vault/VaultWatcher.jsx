export default function VaultWatcher() {
  return null;
}
