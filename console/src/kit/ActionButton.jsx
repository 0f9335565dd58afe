import { Alert, Button, Dialog, DialogActions, DialogContent, DialogTitle } from "@mui/material";
import { useState } from "react";
import { Form, RecordContextProvider, useNotify, useRecordContext, useRefresh } from "react-admin";
import { useFormState } from "react-hook-form";
import { callApi } from "../api.js";
import { checkedBy, useIsUploading } from "./formPages.jsx";
import { useCanCall } from "./hooks.js";

// A dialog's clicks bubble through React to the table row that holds its button.
const keepFromRow = (event) => event.stopPropagation();

function Submit({ children, color }) {
  const { isSubmitting } = useFormState();
  return (
    <Button
      type="submit"
      variant="contained"
      color={color}
      loading={isSubmitting}
      disabled={useIsUploading()}
    >
      {children}
    </Button>
  );
}

/**
 * A named action in a dialog, whose children are its text and inputs. It shows only to roles that
 * may call `route`, such as "POST /staff/payments/:id/reverse". `:id` is the current record's.
 * `done` is the confirmation, or a function of the answer that gives it.
 */
export function ActionButton({
  label,
  title = label,
  submitLabel = label,
  route,
  schema,
  defaults,
  done,
  onDone,
  width = "sm",
  children,
  ...button
}) {
  const record = useRecordContext();
  const [notify, refresh, canCall] = [useNotify(), useRefresh(), useCanCall()];
  const [isOpen, setIsOpen] = useState(false);
  const [refusal, setRefusal] = useState(null);
  const close = () => (setIsOpen(false), setRefusal(null));
  if (!canCall(route)) return null;

  async function submit(values) {
    const [method, path] = route.split(" ");
    try {
      const answer = await callApi(
        method,
        path.replace(":id", record?.id),
        method === "DELETE" ? undefined : values,
      );
      notify(typeof done === "function" ? done(answer) : done, { type: "success" });
      close();
      refresh();
      return void onDone?.(answer);
    } catch (error) {
      setRefusal(error.message);
      return error.body?.fields;
    }
  }

  return (
    <span onClick={keepFromRow} onSubmit={keepFromRow}>
      <Button size="small" onClick={() => setIsOpen(true)} {...button}>
        {label}
      </Button>
      {isOpen && (
        <Dialog
          open
          fullWidth
          maxWidth={width}
          onClose={(event, reason) => reason === "escapeKeyDown" && close()}
        >
          <RecordContextProvider value={undefined}>
            <Form resolver={checkedBy(schema)} defaultValues={defaults} onSubmit={submit}>
              <DialogTitle>{title}</DialogTitle>
              <DialogContent sx={{ py: 0 }}>
                {children}
                {refusal && <Alert severity="error">{refusal}</Alert>}
              </DialogContent>
              <DialogActions sx={{ p: 3 }}>
                <Button color="inherit" onClick={close}>
                  Close
                </Button>
                <Submit color={button.color}>{submitLabel}</Submit>
              </DialogActions>
            </Form>
          </RecordContextProvider>
        </Dialog>
      )}
    </span>
  );
}
