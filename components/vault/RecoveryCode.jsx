import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import colors from "../../constants/colors.js";
import { radius, space } from "../../constants/layout.js";
import { useToast } from "../../contexts/ToastContext.js";
import useAction from "../../contexts/useAction.js";
import useCopy from "../../contexts/useCopy.js";
import { groupsOf } from "../../gallery/vault/recovery.js";
import describeError from "../../utils/describeError.js";
import Banner from "../common/Banner.jsx";
import Button from "../common/Button.jsx";
import Card from "../common/Card.jsx";
import Icon from "../common/Icon.jsx";
import Loading from "../common/Loading.jsx";
import Text from "../common/Text.jsx";
import useLock from "./useLock.js";

/** Makes a recovery code and shows it to be written down. The vault must be open. */
export default function RecoveryCode({ onDone }) {
  const { t } = useTranslation("vault");
  const lock = useLock();
  const toast = useToast();
  const copy = useCopy();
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

  const groups = groupsOf(code);
  return (
    <>
      <View style={styles.middle}>
        <Card style={styles.card}>
          <View style={styles.stitches}>
            <Icon name="key-variant" size={32} color="rose" />
            <Text role="heading" variant="handTitle" centered maxFontSizeMultiplier={1.2}>
              {t("recovery.heading")}
            </Text>
            <View testID="recovery-code" style={styles.groups}>
              {groups.map((group, at) => (
                <Text
                  key={at}
                  variant="title"
                  centered
                  maxFontSizeMultiplier={1.3}
                  style={styles.group}
                >
                  {group}
                </Text>
              ))}
            </View>
            <Button
              kind="text"
              icon="content-copy"
              label={t("recovery.copy")}
              onPress={() => copy(groups.join(" "))}
            />
          </View>
        </Card>
        <Text color="secondText" centered>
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
  groups: {
    width: 220,
    flexDirection: "row",
    flexWrap: "wrap",
    rowGap: space.xs,
    marginVertical: space.xs
  },
  group: { width: "50%", letterSpacing: 2, fontVariant: ["tabular-nums"] },
  buttons: { gap: space.s }
});
