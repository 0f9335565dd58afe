import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "../../components/AppText";
import StatusPill from "../../components/StatusPill";
import Tappable from "../../components/Tappable";
import { openScreen } from "../../navigation/openScreen";
import { momentLabel } from "../../utils/momentLabel";
import { referenceLabel } from "./labels";

const TicketRow = ({ ticket }) => {
  const { t } = useTranslation();
  const { body, isFromStaff } = ticket.latestMessage ?? {};
  return (
    <Tappable
      onPress={() => openScreen("Ticket", { ticketId: ticket.id })}
      className="gap-1 border-b border-fill py-4"
    >
      <View className="flex-row items-start gap-3">
        <AppText variant="row" numberOfLines={2} className="min-w-0 flex-1">
          {ticket.subject}
        </AppText>
        <StatusPill status={ticket.status} />
      </View>
      {Boolean(body) && (
        <AppText tone="neutral" numberOfLines={2}>
          {isFromStaff ? t("tickets.fromStaff", { body }) : body}
        </AppText>
      )}
      <AppText variant="detail" tone="muted">
        {`${referenceLabel(ticket)} · ${momentLabel(ticket.updatedAt)}`}
      </AppText>
    </Tappable>
  );
};

export default TicketRow;
