import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { CATEGORY_ICONS, PENDING } from "../../constants/categories.js";
import { radius, space } from "../../constants/layout.js";
import { useCollection } from "../../contexts/CollectionContext.js";
import useAction from "../../contexts/useAction.js";
import useCopy from "../../contexts/useCopy.js";
import useLive from "../../contexts/useLive.js";
import Banner from "../common/Banner.jsx";
import Button from "../common/Button.jsx";
import Card from "../common/Card.jsx";
import Chip from "../common/Chip.jsx";
import Text from "../common/Text.jsx";
import FoundDetail from "./FoundDetail.jsx";
import useChooseCategory from "./useChooseCategory.js";
import useReadText from "./useReadText.js";

// Required late, or the first photo opened would wait for the world's phone numbering plans.
const findDetails = (text) => require("../../gallery/search/findDetails.js").default(text);

/** In the Viewer: a screenshot's category, the numbers and links found in it, and its text. */
export default function ScreenshotDetails({ id }) {
  const { t } = useTranslation("screenshots");
  const { screenshots } = useCollection();
  const { category = PENDING, pass } = useLive(() => screenshots.infoOf(id), [screenshots, id]);
  const text = useReadText(id);
  const details = useMemo(() => (text ? findDetails(text) : []), [text]);
  const [chooseCategory] = useAction(useChooseCategory());
  const [readAgain] = useAction(() => screenshots.reading.retryUnreadable([id]));
  const copy = useCopy();

  return (
    <>
      <View style={styles.row}>
        <Chip
          icon={CATEGORY_ICONS[category]}
          label={t(`categories.${category}`)}
          onPress={() => chooseCategory([id])}
        />
        <Button
          kind="text"
          label={t("change")}
          aria-label={t("changeCategory")}
          onPress={() => chooseCategory([id])}
        />
      </View>
      {pass === "unreadable" && (
        <Banner
          tone="warning"
          message={t("text.unreadable")}
          action={{ label: t("common:retry"), onPress: readAgain }}
        />
      )}
      {(pass === "unread" || pass === "quick") && (
        <Banner
          icon="text-recognition"
          message={t("text.unread")}
          action={{ label: t("text.readNow"), onPress: () => screenshots.reading.readFirst([id]) }}
        />
      )}
      {pass === "thorough" && text === "" && <Text color="secondText">{t("text.none")}</Text>}
      {details.length > 0 && (
        <Card style={styles.details}>
          {details.map((detail) => (
            <FoundDetail key={detail.value} {...detail} />
          ))}
        </Card>
      )}
      {Boolean(text) && (
        <Card style={styles.text}>
          <View style={styles.row}>
            <Text role="heading" strong>
              {t("text.title")}
            </Text>
            <Button kind="text" icon="content-copy" label={t("copy")} onPress={() => copy(text)} />
          </View>
          <Text selectable variant="small">
            {text}
          </Text>
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    marginRight: -space.m
  },
  details: { padding: 0, borderRadius: radius.band },
  text: { padding: space.l, paddingTop: space.xs, borderRadius: radius.band }
});
