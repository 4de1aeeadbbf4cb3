export default function StrandedVault() {
  return null;
}
