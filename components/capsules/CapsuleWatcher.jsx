export default function CapsuleWatcher() {
  return null;
}
