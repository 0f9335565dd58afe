import { QueryClient } from "@tanstack/react-query";
import { Admin, Authenticated, CustomRoutes, Resource } from "react-admin";
import { Route } from "react-router-dom";
import { authProvider } from "./authProvider.js";
import { Dashboard } from "./Dashboard.jsx";
import { dataProvider } from "./dataProvider.js";
import { NoSuchPage, NotAllowed } from "./deadEnds.jsx";
import { Frame } from "./Frame.jsx";
import { addedBySections } from "./sections.js";
import { SignInPage } from "./SignInPage.jsx";
import { theme } from "./theme.js";
import { Toast } from "./Toast.jsx";
import { wording } from "./wording.js";

const queryClient = new QueryClient({
  defaultOptions: {
    // Offline, a read says so at once, and a write fails now and never runs later by itself.
    queries: { retry: false, networkMode: "always", refetchOnReconnect: true },
    mutations: { networkMode: "always" },
  },
});

export const Console = () => (
  <Admin
    title="Staff console"
    authProvider={authProvider}
    dataProvider={dataProvider}
    i18nProvider={wording}
    queryClient={queryClient}
    theme={theme}
    darkTheme={null}
    layout={Frame}
    dashboard={Dashboard}
    loginPage={SignInPage}
    notification={Toast}
    catchAll={NoSuchPage}
    accessDenied={NotAllowed}
    requireAuth
    disableTelemetry
  >
    {addedBySections("resources").map(({ menu, ...resource }) => (
      <Resource key={resource.name} options={{ label: menu?.label }} {...resource} />
    ))}
    <CustomRoutes>
      {addedBySections("pages").map(({ path, component: Page }) => (
        <Route
          key={path}
          path={path}
          element={
            <Authenticated>
              <Page />
            </Authenticated>
          }
        />
      ))}
    </CustomRoutes>
  </Admin>
);
