import { Stack } from "expo-router";
import STACK_OPTIONS from "../../components/shell/stackOptions.js";

export default function SubScreensLayout() {
  return <Stack screenOptions={STACK_OPTIONS} />;
}
