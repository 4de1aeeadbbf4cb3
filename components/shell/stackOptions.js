import colors from "../../constants/colors.js";

export default { headerShown: false, contentStyle: { backgroundColor: colors.page } };
