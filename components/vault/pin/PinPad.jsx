import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { size, space } from "../../../constants/layout.js";
import { MIN_PIN_LENGTH } from "../../../constants/limits.js";
import PinKey from "./PinKey.jsx";

const ROWS = ["123", "456", "789"];
const heightWith = (keyHeight) => 4 * keyHeight + 3 * space.s;

/** While nothing is typed, `otherWay` (a key's props) stands where the erasing key will be. */
export default function PinPad({ length, disabled, otherWay, onDigit, onErase, onSubmit }) {
  const { t } = useTranslation("vault");
  const erase = { icon: "backspace-outline", label: t("pin.erase"), onPress: onErase };
  const corner = length ? erase : (otherWay ?? { ...erase, disabled: true });

  const keyFor = (digit) => (
    <PinKey key={digit} label={digit} disabled={disabled} onPress={() => onDigit(digit)} />
  );

  return (
    <View style={styles.pad}>
      {ROWS.map((row) => (
        <View key={row} style={styles.row}>
          {[...row].map(keyFor)}
        </View>
      ))}
      <View style={styles.row}>
        <PinKey disabled={disabled} {...corner} />
        {keyFor("0")}
        <PinKey
          isMain
          icon="check"
          label={t("pin.submit")}
          disabled={disabled || length < MIN_PIN_LENGTH}
          onPress={onSubmit}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pad: {
    flexGrow: 1,
    width: "100%",
    maxWidth: 290,
    minHeight: heightWith(size.touch),
    maxHeight: heightWith(64),
    gap: space.s
  },
  row: { flex: 1, flexDirection: "row", gap: space.m }
});
