import { useIsFocused } from "expo-router";
import { useEffect } from "react";
import { useCollection } from "../../contexts/CollectionContext.js";
import useAction from "../../contexts/useAction.js";
import useSignal from "../../contexts/useSignal.js";
import Guarded from "./Guarded.jsx";
import ShutVault from "./ShutVault.jsx";
import useBiometricsOffer from "./useBiometricsOffer.js";

/**
 * Its children exist only while the vault is open. Until then it shows the lock under `header`, or
 * `whenUnset` if there is no vault.
 */
export default function VaultGate({ header, whenUnset, children }) {
  const { lock, load } = useCollection().vault;
  const phase = useSignal(lock.phase);
  const returns = useSignal(lock.returns);
  const hasArrived = useIsFocused() && phase !== "checking";
  const offerBiometrics = useBiometricsOffer();
  const [recognise] = useAction(lock.unlockByBiometrics);

  // Only on arriving: a vault that has just locked must not open to the face in front of it.
  useEffect(() => {
    if (hasArrived && lock.phase.peek() === "locked") recognise();
  }, [hasArrived, returns, lock, recognise]);

  // The list is read while the PIN is typed. Unlocking tries again, and shows a failure.
  useEffect(() => void load().catch(() => {}), [load]);

  async function unlock(pin) {
    await lock.unlock(pin);
    if (lock.biometrics.value.state === "changed") offerBiometrics(pin);
  }

  if (phase === "unlocked") return <Guarded>{children}</Guarded>;
  if (phase === "unset") return whenUnset;
  return <ShutVault header={header} phase={phase} onPin={unlock} onBiometrics={recognise} />;
}
