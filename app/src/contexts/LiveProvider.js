import { useEffect } from "react";
import { io } from "socket.io-client";
import { SERVER_URL } from "../constants/settings";
import useCredentials from "../hooks/useCredentials";
import { refreshEverything } from "../services/serverCache";

/** Owns the live connection. Its events only say that something changed, and the app fetches again. */
const LiveProvider = ({ children }) => {
  const token = useCredentials()?.accessToken;

  useEffect(() => {
    if (!token) return undefined;
    const socket = io(SERVER_URL, { transports: ["websocket"], auth: { token } });
    socket.on("changed", refreshEverything);
    socket.io.on("reconnect", refreshEverything);
    // A refusal means a stale token or an ended sign-in. Fetching sorts out which.
    const checkSignIn = () => !socket.active && refreshEverything();
    socket.on("connect_error", checkSignIn).on("disconnect", checkSignIn);
    return () => void socket.off().disconnect();
  }, [token]);

  return children;
};

export default LiveProvider;
