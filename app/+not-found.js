import { useFocusEffect, useRouter } from "expo-router";
import { useCallback } from "react";
import { useStage } from "../contexts/CollectionContext.js";

const FIRST_SCREENS = {
  welcome: "/welcome",
  signIn: "/sign-in",
  access: "/access",
  visit: "/stranded-vault",
  expired: "/sign-in",
  home: "/"
};

export default function UnknownLink() {
  const router = useRouter();
  const firstScreen = FIRST_SCREENS[useStage()];
  useFocusEffect(useCallback(() => router.dismissTo(firstScreen), [router, firstScreen]));
  return null;
}
