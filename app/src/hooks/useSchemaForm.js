import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect } from "react";
import { useForm } from "react-hook-form";
import { useStore } from "react-redux";
import { draftDiscarded, draftSaved } from "../redux/deviceSlice";

/**
 * A form checked by a domain schema. With a `draftKey`, which should name the booking, what is
 * typed stays on the device until `form.discardDraft()`.
 */
const useSchemaForm = (schema, defaultValues, { draftKey, ...options } = {}) => {
  const store = useStore();
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { ...defaultValues, ...store.getState().drafts[draftKey] },
    ...options,
  });

  useEffect(() => {
    if (!draftKey) return undefined;
    // The store freezes what it keeps, and the form goes on changing its own copy.
    const save = (values) =>
      store.dispatch(draftSaved({ key: draftKey, values: JSON.parse(JSON.stringify(values)) }));
    return form.watch(save).unsubscribe;
  }, [draftKey, form, store]);

  function discardDraft() {
    form.reset(defaultValues);
    store.dispatch(draftDiscarded(draftKey));
  }

  return Object.assign(form, { discardDraft });
};

export default useSchemaForm;
