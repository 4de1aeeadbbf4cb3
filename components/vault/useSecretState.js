import { useEffect, useState } from "react";
import useLock from "./useLock.js";

/** A typed PIN or code. Leaving the app empties it, so that it cannot serve whoever comes back. */
export default function useSecretState() {
  const { returns } = useLock();
  const [secret, setSecret] = useState("");
  useEffect(() => returns.subscribe(() => setSecret("")), [returns]);
  return [secret, setSecret];
}
