import { Stack } from "expo-router";
import STACK_OPTIONS from "../../components/shell/stackOptions.js";
import { useStage } from "../../contexts/CollectionContext.js";

export default function FirstRunLayout() {
  const stage = useStage();
  return (
    <Stack screenOptions={STACK_OPTIONS}>
      <Stack.Protected guard={stage === "welcome"}>
        <Stack.Screen name="welcome" />
      </Stack.Protected>
      <Stack.Protected guard={stage === "signIn" || stage === "expired"}>
        <Stack.Screen name="sign-in" />
      </Stack.Protected>
      <Stack.Protected guard={stage === "access"}>
        <Stack.Screen name="access" />
      </Stack.Protected>
    </Stack>
  );
}
