import { useCollection } from "../../contexts/CollectionContext.js";
import useSignal from "../../contexts/useSignal.js";

export default function useDueCapsuleCount() {
  return useSignal(useCollection().capsules.dueCount);
}
