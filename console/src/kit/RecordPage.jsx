import { Show, useShowContext } from "react-admin";
import { FAILS_IN_PLACE, Loaded } from "./Loaded.jsx";

function Content({ children }) {
  const { record, error, refetch } = useShowContext();
  return <Loaded query={{ data: record, error, refetch }}>{children}</Loaded>;
}

/** A record's own page. `children` is a function of the record. */
export const RecordPage = ({ queryOptions, children, ...show }) => (
  <Show
    actions={false}
    component="div"
    queryOptions={{ ...FAILS_IN_PLACE, ...queryOptions }}
    sx={{ "& .RaShow-noActions": { mt: 0 }, "& .RaShow-card": { minWidth: 0 } }}
    {...show}
  >
    <Content>{children}</Content>
  </Show>
);
