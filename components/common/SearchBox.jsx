import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import colors from "../../constants/colors.js";
import { radius, space } from "../../constants/layout.js";
import GlyphButton from "./GlyphButton.jsx";
import Icon from "./Icon.jsx";
import Input from "./Input.jsx";

export default function SearchBox({ label, value, onChangeText, ...rest }) {
  const { t } = useTranslation();
  return (
    <View style={styles.box}>
      <Icon name="magnify" color="secondText" />
      <Input
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        maxFontSizeMultiplier={1.4}
        style={styles.input}
        {...rest}
      />
      {Boolean(value) && (
        <GlyphButton
          icon="close-circle"
          iconSize={20}
          color="secondText"
          label={t("clearSearch")}
          onPress={() => onChangeText("")}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: space.m,
    borderRadius: radius.field,
    backgroundColor: colors.card
  },
  input: { flex: 1, minWidth: 0, paddingHorizontal: space.s }
});
