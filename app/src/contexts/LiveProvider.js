import { useEffect } from "react";
import useCredentials from "../hooks/useCredentials";
import usePushRegistration from "../hooks/usePushRegistration";
import { presentMessage, presentNewest } from "../services/arrivingMessages";
import { credentials } from "../services/credentials";
import { connectLive } from "../services/liveConnection";
import { openNotification } from "../services/notificationTaps";
import { pushService } from "../services/pushService";
import { refreshEverything } from "../services/serverCache";

/** Owns what reaches a signed-in person unasked: the live connection and pushes. */
const LiveProvider = ({ children }) => {
  const userId = useCredentials()?.userId;
  usePushRegistration();

  useEffect(() => {
    if (!userId) return undefined;
    const stops = [
      connectLive({ onChanged: refreshEverything, onNotified: presentNewest }),
      pushService.onMessage((message) => (refreshEverything(), presentMessage(message))),
      pushService.onOpen(openNotification),
    ];
    return () => {
      stops.forEach((stop) => stop());
      if (!credentials.get()) pushService.unregister();
    };
  }, [userId]);

  return children;
};

export default LiveProvider;
