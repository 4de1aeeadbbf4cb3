import { useNavigation } from "expo-router";
import useAction from "../../contexts/useAction.js";
import useGoBack from "../../contexts/useGoBack.js";

/** Like `useAction`, and leaves the screen once `run` is done, unless the owner has already left. */
export default function useThenGoBack(run) {
  const navigation = useNavigation();
  const goBack = useGoBack();
  return useAction(async (ids) => {
    if ((await run(ids)) && navigation.isFocused()) goBack();
  });
}
