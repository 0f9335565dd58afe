import { useTranslation } from "react-i18next";
import { Animated, View } from "react-native";
import AppText from "../../components/AppText";
import Frost from "../../components/Frost";
import UnitSwitcher from "../../components/UnitSwitcher";
import useAccount from "../../hooks/useAccount";
import { homeButtons } from "../areas";

const TITLE_HEIGHT = 50;
export const HEADER_HEIGHT = TITLE_HEIGHT + 58;

/** Frosted over the cards. The greeting shrinks away as they scroll, and the unit switcher stays. */
const HomeHeader = ({ scrolled, home }) => {
  const { t } = useTranslation();
  const { user } = useAccount();
  const towards = (from, to) =>
    scrolled.interpolate({
      inputRange: [0, TITLE_HEIGHT],
      outputRange: [from, to],
      extrapolate: "clamp",
    });
  const title = {
    height: towards(TITLE_HEIGHT, 0),
    opacity: towards(1, 0),
    justifyContent: "flex-end",
    overflow: "hidden",
  };

  return (
    <View className="absolute inset-x-0 top-0 z-10 flex-row gap-3 px-5 py-1.5">
      <Frost />
      <View className="flex-1">
        <Animated.View style={title}>
          <AppText role="heading" variant="title" numberOfLines={1}>
            {t("home.greeting", { name: user.name.split(" ")[0] })}
          </AppText>
        </Animated.View>
        <UnitSwitcher />
      </View>
      <Animated.View style={{ paddingTop: towards(10, 0), flexDirection: "row" }}>
        {homeButtons.map((HomeButton, index) => (
          <HomeButton key={index} home={home} />
        ))}
      </Animated.View>
    </View>
  );
};

export default HomeHeader;
