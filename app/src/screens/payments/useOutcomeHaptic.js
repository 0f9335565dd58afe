import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { useEffect, useRef } from "react";

const FEEDBACK = { succeeded: "Success", declined: "Error", rejected: "Error" };

/** Taps the payer when a payment is decided in front of them, and not when they look back at one. */
const useOutcomeHaptic = ({ status, stage } = {}) => {
  const wasPending = useRef(false);
  useEffect(() => {
    if (wasPending.current && FEEDBACK[stage]) {
      // A device with no motor loses nothing that the screen does not say.
      notificationAsync(NotificationFeedbackType[FEEDBACK[stage]]).catch(() => null);
    }
    wasPending.current = status === "pending";
  }, [status, stage]);
};

export default useOutcomeHaptic;
