import Gift from "lucide-react-native/icons/gift";
import Plus from "lucide-react-native/icons/plus";
import Users from "lucide-react-native/icons/users";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Button from "../../components/Button";
import Chips from "../../components/Chips";
import RecordList from "../../components/RecordList";
import Screen from "../../components/Screen";
import useAccount from "../../hooks/useAccount";
import usePagedList from "../../hooks/usePagedList";
import useServerData from "../../hooks/useServerData";
import { openScreen } from "../../navigation/openScreen";
import BalanceCard from "./BalanceCard";
import PointsRow from "./PointsRow";
import ReferralRow from "./ReferralRow";

const ReferralsScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { path } = useAccount().unit;
  const referrals = useServerData(`${path}/referrals`);
  const rewards = usePagedList(`${path}/rewards`);
  const views = {
    referrals: { query: referrals, icon: Users, Item: ReferralRow },
    points: { query: rewards, icon: Gift, Item: PointsRow },
  };
  const view = route.params?.view === "points" ? "points" : "referrals";
  const { query, icon, Item } = views[view];

  const header = () => (
    <View className="gap-5 pb-1 pt-2">
      {rewards.data && <BalanceCard balance={rewards.data.balance} />}
      <Chips
        wraps
        label={t("referrals.show")}
        options={Object.keys(views).map((value) => ({
          value,
          label: t(`referrals.views.${value}`),
        }))}
        value={view}
        onChange={(chosen) => navigation.setParams({ view: chosen })}
      />
    </View>
  );
  const footer = (
    <Button icon={Plus} label={t("referrals.refer")} onPress={() => openScreen("NewReferral")} />
  );

  return (
    <Screen title={t("referrals.title")} footer={footer}>
      <RecordList
        query={query}
        skeleton="summary"
        header={header}
        empty={{ icon, title: t(`referrals.none.${view}`), hint: t(`referrals.none.${view}Hint`) }}
        renderItem={(record) => <Item {...record} />}
      />
    </Screen>
  );
};

export default ReferralsScreen;
