import { useEffect, useState } from "react";

/** Whole seconds left until the time `endsAt`, in milliseconds. */
const useCountdown = (endsAt) => {
  const [, redraw] = useState(0);
  const seconds = Math.max(0, Math.ceil((endsAt - Date.now()) / 1000));
  const isRunning = seconds > 0;
  useEffect(() => {
    if (!isRunning) return undefined;
    const timer = setInterval(() => redraw((count) => count + 1), 1000);
    return () => clearInterval(timer);
  }, [isRunning]);
  return seconds;
};

export default useCountdown;
