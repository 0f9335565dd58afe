import { useTranslation } from "react-i18next";
import { View } from "react-native";
import StatusPill from "../../components/StatusPill";

/** The one thing that matters most to this person about the event, and its tone. */
function standingIn(event) {
  if (event.winners.some((winner) => winner.isMe)) return ["won", "good"];
  if (event.winners.length > 0) return ["results", "warn"];
  if (event.hasEnded) return ["ended", "neutral"];
  if (event.entryUrl) return ["entered", "good"];
  if (event.isRegistered) return ["registered", "good"];
  if (event.capacity === null) return [];
  const places = event.capacity - event.registeredCount;
  return places > 0 ? ["places", "neutral", places] : ["full", "bad"];
}

const EventPills = ({ event }) => {
  const { t } = useTranslation();
  const [standing, tone, places] = standingIn(event);
  return (
    <View className="flex-row flex-wrap gap-2">
      {event.kind === "contest" && <StatusPill tone="busy" label={t("events.kinds.contest")} />}
      {Boolean(standing) && (
        <StatusPill tone={tone} label={t(`events.standing.${standing}`, { count: places })} />
      )}
    </View>
  );
};

export default EventPills;
