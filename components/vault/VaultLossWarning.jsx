export default function VaultLossWarning() {
  return null;
}
