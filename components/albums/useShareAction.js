export default function useShareAction() {
  return null;
}
