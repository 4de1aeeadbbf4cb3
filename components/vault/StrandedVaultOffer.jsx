export default function StrandedVaultOffer() {
  return null;
}
