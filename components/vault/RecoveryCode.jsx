import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import colors from "../../constants/colors.js";
import { radius, space } from "../../constants/layout.js";
import { useToast } from "../../contexts/ToastContext.js";
import useAction from "../../contexts/useAction.js";
import useCopy from "../../contexts/useCopy.js";
import { groupsOf } from "../../gallery/vault/recovery.js";
import { chunks } from "../../utils/chunks.js";
import describeError from "../../utils/describeError.js";
import Banner from "../common/Banner.jsx";
import Button from "../common/Button.jsx";
import Card from "../common/Card.jsx";
import Icon from "../common/Icon.jsx";
import Loading from "../common/Loading.jsx";
import Text from "../common/Text.jsx";
import useLock from "./useLock.js";

const GROUPS_PER_LINE = 4;
const ROOM_FOR_LARGE_DIGITS = 375;

/** Makes a recovery code and shows it to be written down. The vault must be open. */
export default function RecoveryCode({ onDone }) {
  const { t } = useTranslation("vault");
  const lock = useLock();
  const toast = useToast();
  const copy = useCopy();
  const isNarrow = useWindowDimensions().width < ROOM_FOR_LARGE_DIGITS;
  const [replacesOne] = useState(() => lock.recoveryStatus.peek() === "kept");
  const [{ code, error }, setOffer] = useState({});

  const [make] = useAction(async () =>
    setOffer(
      await lock.offerRecoveryCode().then(
        (made) => ({ code: made }),
        (failure) => ({ error: failure })
      )
    )
  );
  useEffect(() => void make(), [make]);

  const [keep, isKeeping] = useAction(async () => {
    await lock.keepRecoveryCode();
    toast(t("recovery.kept"));
    onDone();
  });

  if (error) {
    const retry = { label: t("common:retry"), onPress: make };
    return <Banner tone="warning" message={describeError(error, t)} action={retry} />;
  }
  if (!code) return <Loading />;

  // Like two card numbers. In columns it could be copied out in the wrong order.
  const lines = Array.from(chunks(groupsOf(code), GROUPS_PER_LINE), (groups) => groups.join(" "));
  return (
    <>
      <View style={styles.middle}>
        <Card style={styles.card}>
          <View style={styles.stitches}>
            <Icon name="key-variant" size={32} color="rose" />
            <Text role="heading" variant="handTitle" centered maxFontSizeMultiplier={1.2}>
              {t("recovery.heading")}
            </Text>
            <View testID="recovery-code" style={styles.code}>
              {lines.map((line, at) => (
                <Text
                  key={at}
                  variant={isNarrow ? "heading" : "title"}
                  centered
                  style={styles.line}
                >
                  {line}
                </Text>
              ))}
            </View>
            <Button
              kind="text"
              icon="content-copy"
              label={t("recovery.copy")}
              onPress={() => copy(lines.join(" "))}
            />
          </View>
        </Card>
        <Text variant={isNarrow ? "small" : "body"} color="secondText" centered>
          {t("recovery.message")}
        </Text>
        {replacesOne && <Banner message={t("recovery.replaces")} />}
      </View>
      <View style={styles.buttons}>
        <Button label={t("recovery.keep")} busy={isKeeping} onPress={keep} />
        <Button kind="text" label={t("common:notNow")} onPress={onDone} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  middle: { flexGrow: 1, justifyContent: "center", gap: space.list },
  card: { padding: 10 },
  stitches: {
    alignItems: "center",
    paddingHorizontal: space.s,
    paddingTop: space.m,
    borderWidth: 2,
    borderStyle: "dashed",
    borderColor: colors.band,
    borderRadius: radius.band
  },
  code: { gap: space.xs, marginVertical: space.s },
  line: { fontVariant: ["tabular-nums"] },
  buttons: { gap: space.s }
});
