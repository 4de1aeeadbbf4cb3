import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import colors from "../../constants/colors.js";
import { radius, space } from "../../constants/layout.js";
import useMeasured from "../common/useMeasured.js";

/** Its children as pages with dots, turned by a swipe or by changing `index`. */
export default function Pager({ index, onIndexChange, children: pages }) {
  const { t } = useTranslation();
  const [{ width, height }, onLayout] = useMeasured();
  const scroller = useRef(null);
  const nearest = useRef(index);
  const isCatchingUp = useRef(false);

  useEffect(() => {
    isCatchingUp.current = nearest.current !== index;
    if (isCatchingUp.current) scroller.current.scrollTo({ x: index * width });
  }, [index, width]);

  function follow({ nativeEvent }) {
    if (!width) return;
    const page = Math.round(nativeEvent.contentOffset.x / width);
    nearest.current = page;
    if (page === index) isCatchingUp.current = false;
    else if (!isCatchingUp.current) onIndexChange(page);
  }

  return (
    <>
      <ScrollView
        ref={scroller}
        horizontal
        pagingEnabled
        bounces={false}
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onLayout={onLayout}
        onScroll={follow}
        onScrollBeginDrag={() => (isCatchingUp.current = false)}
        style={styles.pages}
      >
        {width > 0 &&
          pages.map((page, place) => (
            <View key={page.key} aria-hidden={place !== index} style={{ width, height }}>
              <ScrollView contentContainerStyle={styles.page}>{page}</ScrollView>
            </View>
          ))}
      </ScrollView>
      <View
        accessible
        role="img"
        aria-label={t("step", { step: index + 1, total: pages.length })}
        style={styles.dots}
      >
        {pages.map((page, place) => (
          <View key={page.key} style={[styles.dot, place === index && styles.current]} />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  pages: { flex: 1 },
  page: { flexGrow: 1, paddingHorizontal: space.list, paddingBottom: space.s },
  dots: { flexDirection: "row", justifyContent: "center", gap: space.s, padding: space.s },
  dot: {
    width: space.s,
    height: space.s,
    borderRadius: radius.round,
    backgroundColor: colors.disabled
  },
  current: { width: space.xl, backgroundColor: colors.rose }
});
