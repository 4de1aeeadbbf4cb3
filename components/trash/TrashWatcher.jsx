export default function TrashWatcher() {
  return null;
}
