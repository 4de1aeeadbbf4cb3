import { useRouter } from "expo-router";
import { useCallback } from "react";

/** Back, or home when a link opened this screen and nothing lies behind it. */
export default function useGoBack() {
  const router = useRouter();
  return useCallback(() => (router.canGoBack() ? router.back() : router.replace("/")), [router]);
}
