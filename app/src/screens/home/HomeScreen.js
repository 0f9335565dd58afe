import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Animated, View } from "react-native";
import Loaded from "../../components/Loaded";
import Row from "../../components/Row";
import Scroller from "../../components/Scroller";
import SectionTitle from "../../components/SectionTitle";
import useAccount from "../../hooks/useAccount";
import useServerData from "../../hooks/useServerData";
import { openScreen } from "../../navigation/openScreen";
import { homeCards, shortcuts } from "../areas";
import HomeHeader, { HEADER_HEIGHT } from "./HomeHeader";

const HomeScreen = () => {
  const { t } = useTranslation();
  const { unit } = useAccount();
  const query = useServerData(`${unit.path}/home`);
  const [scrolled] = useState(() => new Animated.Value(0));

  return (
    <View className="flex-1 bg-page">
      <HomeHeader scrolled={scrolled} home={query.data} />
      <Scroller
        canRefresh
        scrollEventThrottle={16}
        contentContainerStyle={{ paddingTop: HEADER_HEIGHT - 8 }}
        onScroll={({ nativeEvent }) => scrolled.setValue(nativeEvent.contentOffset.y)}
      >
        <View className="-mx-5">
          <Loaded query={query} skeleton="photos">
            {(home) => (
              <View className="gap-4 px-5">
                {homeCards.map(
                  ({ name, component: HomeCard }) =>
                    home[name] && <HomeCard key={name} data={home[name]} />,
                )}
              </View>
            )}
          </Loaded>
        </View>
        <SectionTitle>{t("home.more")}</SectionTitle>
        {shortcuts
          .filter(({ when }) => when?.(unit) ?? true)
          .map(({ label, icon, screen, params }) => (
            <Row
              key={label}
              icon={icon}
              label={t(label)}
              onPress={() => openScreen(screen, params)}
            />
          ))}
      </Scroller>
    </View>
  );
};

export default HomeScreen;
