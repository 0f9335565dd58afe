import { Show, WithRecord } from "react-admin";

/** A record's own page. `children` is a function of the record. */
export const RecordPage = ({ title, children }) => (
  <Show title={title} actions={false} component="div" emptyWhileLoading>
    <WithRecord render={children} />
  </Show>
);
