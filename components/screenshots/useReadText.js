import { useEffect, useState } from "react";
import { useCollection } from "../../contexts/CollectionContext.js";
import useLive from "../../contexts/useLive.js";
import useShowError from "../../contexts/useShowError.js";

/** A screenshot's text, which is kept on disk. Undefined until it has been fetched. */
export default function useReadText(id) {
  const { screenshots } = useCollection();
  const showError = useShowError();
  const revision = useLive(() => screenshots.infoOf(id).revision, [screenshots, id]);
  const [fetched, setFetched] = useState(null);

  useEffect(() => {
    let isWanted = true;
    screenshots.readText(id).then((text) => isWanted && setFetched({ id, text }), showError);
    return () => void (isWanted = false);
  }, [screenshots, showError, id, revision]);

  return fetched?.id === id ? fetched.text : undefined;
}
