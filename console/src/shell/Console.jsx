import { QueryClient } from "@tanstack/react-query";
import { Admin, Authenticated, CustomRoutes, Resource } from "react-admin";
import { Route } from "react-router-dom";
import { authProvider } from "./authProvider.js";
import { Dashboard } from "./Dashboard.jsx";
import { dataProvider } from "./dataProvider.js";
import { Frame } from "./Frame.jsx";
import { addedBySections } from "./sections.js";
import { SignInPage } from "./SignInPage.jsx";
import { theme } from "./theme.js";

const queryClient = new QueryClient({
  defaultOptions: {
    queries: { retry: false },
    // A write made offline must fail now, and never run later by itself.
    mutations: { networkMode: "always" },
  },
});

export const Console = () => (
  <Admin
    title="Staff console"
    authProvider={authProvider}
    dataProvider={dataProvider}
    queryClient={queryClient}
    theme={theme}
    darkTheme={null}
    layout={Frame}
    dashboard={Dashboard}
    loginPage={SignInPage}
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
