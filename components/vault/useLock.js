import { useCollection } from "../../contexts/CollectionContext.js";

export default function useLock() {
  return useCollection().vault.lock;
}
