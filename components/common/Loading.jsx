import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import colors from "../../constants/colors.js";
import { space } from "../../constants/layout.js";
import Text from "./Text.jsx";

export default function Loading({ message }) {
  const { t } = useTranslation();
  return (
    <View style={styles.room}>
      <ActivityIndicator
        size="large"
        color={colors.rose}
        accessible
        accessibilityLabel={t("loading")}
      />
      {message && (
        <Text color="secondText" centered>
          {message}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  room: { flexGrow: 1, justifyContent: "center", gap: space.l, padding: space.gutter }
});
