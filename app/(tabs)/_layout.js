import { Tabs } from "expo-router/js-tabs";
import TabBar, { TABS } from "../../components/shell/TabBar.jsx";
import colors from "../../constants/colors.js";

const TAB_OPTIONS = { headerShown: false, sceneStyle: { backgroundColor: colors.page } };

function drawTabBar(props) {
  const { state, descriptors } = props;
  const { hidesTabBar } = descriptors[state.routes[state.index].key].options;
  return hidesTabBar ? null : <TabBar {...props} />;
}

export default function HomeLayout() {
  return (
    <Tabs screenOptions={TAB_OPTIONS} tabBar={drawTabBar}>
      {Object.keys(TABS).map((name) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
