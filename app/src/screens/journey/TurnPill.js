import { useTranslation } from "react-i18next";
import StatusPill from "../../components/StatusPill";

const TurnPill = ({ action: { name, turn } }) => {
  const { t } = useTranslation();
  const tone = name === "payArrears" ? "bad" : turn === "buyer" ? "warn" : "neutral";
  return <StatusPill tone={tone} label={t(`journey.turn.${turn}`)} />;
};

export default TurnPill;
