import { useTranslation } from "react-i18next";
import AppText from "../../components/AppText";
import Button from "../../components/Button";
import Card from "../../components/Card";
import { openScreen } from "../../navigation/openScreen";
import WaitingVisitor from "./WaitingVisitor";

const VisitorsCard = ({ data: { waiting } }) => {
  const { t } = useTranslation();
  return (
    <Card className="gap-4">
      <AppText variant="header">{t("visitors.waiting", { count: waiting.length })}</AppText>
      {waiting.map((visitor) => (
        <WaitingVisitor key={visitor.id} visitor={visitor} />
      ))}
      {waiting.length === 0 && (
        <Button look="quiet" label={t("visitors.invite")} onPress={() => openScreen("NewPass")} />
      )}
    </Card>
  );
};

export default VisitorsCard;
