import { groupOfKind } from "@portal/domain/tickets";
import Clock from "lucide-react-native/icons/clock";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "../../components/AppText";
import IconButton from "../../components/IconButton";
import Loaded from "../../components/Loaded";
import Screen from "../../components/Screen";
import StatusPill from "../../components/StatusPill";
import useNewsSeen from "../../hooks/useNewsSeen";
import useServerData from "../../hooks/useServerData";
import Composer from "./Composer";
import HistorySheet from "./HistorySheet";
import { referenceLabel } from "./labels";
import Thread from "./Thread";

const TicketScreen = ({ route }) => {
  const { t } = useTranslation();
  const query = useServerData(`/tickets/${route.params.ticketId}`);
  const ticket = query.data;
  useNewsSeen(ticket?.id, ticket?.updatedAt);
  const [showsHistory, setShowsHistory] = useState(false);
  const actions = ticket && (
    <IconButton icon={Clock} label={t("tickets.history")} onPress={() => setShowsHistory(true)} />
  );
  const footer =
    ticket?.status === "closed" ? (
      <AppText tone="neutral" className="text-center">
        {t(`tickets.${groupOfKind(ticket.kind)}.closed`)}
      </AppText>
    ) : (
      ticket && <Composer key={ticket.id} ticket={ticket} />
    );

  return (
    <Screen
      title={ticket ? referenceLabel(ticket) : t("tickets.conversation")}
      actions={actions}
      footer={footer}
    >
      <Loaded query={query}>
        {({ subject, status, history }) => (
          <>
            <View className="flex-row items-center gap-3 border-b border-fill px-5 py-3">
              <AppText role="heading" aria-level={2} variant="row" className="min-w-0 flex-1">
                {subject}
              </AppText>
              <StatusPill status={status} />
            </View>
            <Thread ticket={ticket} />
            {showsHistory && (
              <HistorySheet history={history} onClose={() => setShowsHistory(false)} />
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
};

export default TicketScreen;
