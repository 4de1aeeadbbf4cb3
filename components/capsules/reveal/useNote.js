import { useEffect, useState } from "react";
import { useCollection } from "../../../contexts/CollectionContext.js";

/** `{ note }` once it has been read from the disk, or `{ retry }` if that failed. */
export default function useNote(id) {
  const { capsules } = useCollection();
  const [outcome, setOutcome] = useState({});

  useEffect(() => {
    const read = () =>
      capsules.readNote(id).then(
        (note) => setOutcome({ note }),
        () => setOutcome({ retry: read })
      );
    read();
  }, [capsules, id]);
  return outcome;
}
