import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { space } from "../../constants/layout.js";
import useSignal from "../../contexts/useSignal.js";
import Banner from "../common/Banner.jsx";
import GlyphButton from "../common/GlyphButton.jsx";
import HeaderBand from "../common/HeaderBand.jsx";
import BandButton from "../photo/BandButton.jsx";
import SelectButton from "../photo/SelectButton.jsx";
import useLock from "./useLock.js";
import VaultGate from "./VaultGate.jsx";
import VaultGrid from "./VaultGrid.jsx";
import VaultIntro from "./VaultIntro.jsx";

export default function VaultScreen() {
  const { t } = useTranslation("vault");
  const router = useRouter();
  const lock = useLock();
  const hasCode = useSignal(lock.recoveryStatus) === "kept";
  const add = () => router.navigate("/vault/add");

  const drawBand = (selection) => (
    <HeaderBand
      action={<GlyphButton icon="lock-outline" label={t("grid.lock")} onPress={lock.lock} />}
    >
      {selection && (
        <View style={styles.pair}>
          <BandButton icon="plus" label={t("grid.add")} onPress={add} style={styles.half} />
          <SelectButton Face={BandButton} selection={selection} style={styles.half} />
        </View>
      )}
    </HeaderBand>
  );

  const reminder = (
    <Banner
      inset
      icon="key-outline"
      message={t("recovery.missing")}
      action={{ label: t("recovery.get"), onPress: () => router.navigate("/vault/recovery-code") }}
    />
  );

  return (
    <VaultGate header={<HeaderBand />} whenUnset={<VaultIntro header={<HeaderBand />} />}>
      <VaultGrid
        drawHeader={drawBand}
        notice={hasCode ? null : reminder}
        emptyAction={{ icon: "plus", label: t("grid.choose"), onPress: add }}
      />
    </VaultGate>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: "row", gap: space.s },
  half: { flex: 1 }
});
