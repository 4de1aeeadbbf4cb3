export default function useMakeCapsuleAction() {
  return null;
}
