import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { space } from "../../constants/layout.js";
import { useServices } from "../../contexts/GalleryContext.js";
import useAction from "../../contexts/useAction.js";
import useCopy from "../../contexts/useCopy.js";
import GlyphButton from "../common/GlyphButton.jsx";
import Row from "../common/Row.jsx";

const OPEN_ICONS = { phone: "phone-outline", link: "open-in-new", mail: "email-outline" };

/** A card number, phone number, link or mail address from a screenshot, to copy or to open. */
export default function FoundDetail({ kind, text, value, url }) {
  const { t } = useTranslation("screenshots");
  const { links } = useServices();
  const [open] = useAction(() => links.open(url));
  const copy = useCopy();
  const shown = kind === "link" ? url : text;

  const buttons = (
    <View style={styles.buttons}>
      {url && (
        <GlyphButton
          icon={OPEN_ICONS[kind]}
          color="accent"
          label={t(`open.${kind}`, { detail: shown })}
          onPress={open}
        />
      )}
      <GlyphButton
        icon="content-copy"
        iconSize={space.list}
        color="accent"
        label={t("copyDetail", { detail: shown })}
        onPress={() => copy(value)}
      />
    </View>
  );

  return <Row label={shown} detail={t(`kinds.${kind}`)} end={buttons} style={styles.row} />;
}

const styles = StyleSheet.create({
  row: { gap: 0, paddingRight: space.xs },
  buttons: { flexDirection: "row" }
});
