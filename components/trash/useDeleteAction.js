export default function useDeleteAction() {
  return null;
}
