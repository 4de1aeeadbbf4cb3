import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import useFormat from "../../contexts/useFormat.js";
import Row from "../common/Row.jsx";

/** A photo's date, size, dimensions and name. `bytes` is undefined while it is being measured. */
export default function PhotoFacts({ photo: { takenAt, width, height, name }, bytes }) {
  const { t } = useTranslation("library");
  const format = useFormat();
  const size = bytes === undefined ? t("facts.measuring") : bytes && format.bytes(bytes);
  const facts = [
    ["date", "calendar-outline", format.dateTime(takenAt)],
    ["size", "sd", size],
    ["dimensions", "aspect-ratio", width && height && `${width} × ${height}`],
    ["name", "file-image-outline", name]
  ];

  return (
    <View>
      {facts.map(([fact, icon, value]) => (
        <Row
          key={fact}
          accessible
          icon={icon}
          label={value || t("facts.unknown")}
          detail={t(`facts.${fact}`)}
          style={styles.fact}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  fact: { paddingHorizontal: 0 }
});
