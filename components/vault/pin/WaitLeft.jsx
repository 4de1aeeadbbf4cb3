import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { SECOND } from "../../../constants/time.js";
import useFormat from "../../../contexts/useFormat.js";
import useLock from "../useLock.js";

/** The words of the countdown after too many wrong PINs. */
export default function WaitLeft() {
  const { t } = useTranslation("vault");
  const format = useFormat();
  const { waitLeft } = useLock();
  const [time, setTime] = useState(() => format.countdown(waitLeft()));

  useEffect(() => {
    const ticking = setInterval(() => setTime(format.countdown(waitLeft())), SECOND / 5);
    return () => clearInterval(ticking);
  }, [format, waitLeft]);

  return t("pin.wait", { time });
}
