import { router, Stack } from "expo-router";
import { useEffect } from "react";
import { useCollection, useStage } from "../../contexts/CollectionContext.js";
import CapsuleWatcher from "../capsules/CapsuleWatcher.jsx";
import TrashWatcher from "../trash/TrashWatcher.jsx";
import VaultWatcher from "../vault/VaultWatcher.jsx";
import STACK_OPTIONS from "./stackOptions.js";

const ONBOARDING = ["welcome", "signIn", "access", "expired"];
const GROUP_OPTIONS = { animation: "fade", gestureEnabled: false };

/** Only the screens of the current stage exist. When it changes, its first one opens by itself. */
export default function Routes() {
  const stage = useStage();
  const collection = useCollection();
  const isHome = stage === "home" || stage === "expired";

  // Over the open screen, so that "Not now" returns to it with nothing lost.
  useEffect(() => {
    if (stage === "expired") router.navigate("/sign-in");
  }, [stage]);

  return (
    <>
      <Stack screenOptions={STACK_OPTIONS}>
        <Stack.Protected guard={isHome}>
          <Stack.Screen name="(tabs)" options={GROUP_OPTIONS} />
          <Stack.Screen name="(stack)" />
        </Stack.Protected>
        <Stack.Protected guard={ONBOARDING.includes(stage)}>
          <Stack.Screen name="(onboarding)" options={GROUP_OPTIONS} />
        </Stack.Protected>
        <Stack.Protected guard={stage === "visit"}>
          <Stack.Screen name="stranded-vault" />
        </Stack.Protected>
      </Stack>
      {isHome && <TrashWatcher />}
      {isHome && <CapsuleWatcher />}
      {collection && <VaultWatcher />}
    </>
  );
}
