import { useCollection } from "../../contexts/CollectionContext.js";
import useLive from "../../contexts/useLive.js";

/** `{ id, state, createdAt, delay, dueAt, openedAt }`, or null once it is deleted. */
export default function useCapsule(id) {
  const { capsules } = useCollection();
  return useLive(() => capsules.get(id), [capsules, id]);
}
