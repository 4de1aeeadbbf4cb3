export default function useMoveToVaultAction() {
  return null;
}
