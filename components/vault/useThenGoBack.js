import useAction from "../../contexts/useAction.js";
import useGoBack from "../../contexts/useGoBack.js";

/** Like `useAction`, and leaves the screen once `run` is done. */
export default function useThenGoBack(run) {
  const goBack = useGoBack();
  return useAction(async (ids) => {
    if (await run(ids)) goBack();
  });
}
