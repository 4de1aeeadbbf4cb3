export default function useDueCapsuleCount() {
  return 0;
}
