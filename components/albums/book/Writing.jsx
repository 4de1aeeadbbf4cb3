import Text from "../../common/Text.jsx";

/** Handwriting on a page. Its style comes from `handFor`, which has allowed for the text size. */
export default function Writing(props) {
  return <Text variant="hand" allowFontScaling={false} {...props} />;
}
