import { Alert, Snackbar } from "@mui/material";
import { useNotificationContext, useTranslate } from "react-admin";

const SHOWN_FOR = 6000;

/** Shows the newest message at once. In a queue, an earlier receipt's number could pass for this one's. */
export function Toast() {
  const { notifications, resetNotifications } = useNotificationContext();
  const translate = useTranslate();
  if (notifications.length === 0) return null;
  const { message, type, notificationOptions } = notifications.at(-1);
  return (
    <Snackbar
      open
      key={notifications.length}
      autoHideDuration={SHOWN_FOR}
      anchorOrigin={{ vertical: "bottom", horizontal: "center" }}
      onClose={(event, reason) => reason === "timeout" && resetNotifications()}
      sx={{ pointerEvents: "none" }}
    >
      <Alert variant="filled" severity={type === "info" ? "success" : type}>
        {translate(message, { _: message, ...notificationOptions?.messageArgs })}
      </Alert>
    </Snackbar>
  );
}
