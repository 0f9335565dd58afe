import { Show, TabbedShowLayout } from "react-admin";
import { useCanCall } from "../../kit/hooks.js";
import { addedBySections } from "../../shell/sections.js";

export function BookingPage() {
  const canCall = useCanCall();
  const tabs = addedBySections("bookingTabs").filter(({ needs }) => canCall(needs));
  return (
    <Show>
      <TabbedShowLayout>
        {tabs.map(({ label, path, component: Panel }, index) => (
          <TabbedShowLayout.Tab key={label} label={label} path={index === 0 ? undefined : path}>
            <Panel />
          </TabbedShowLayout.Tab>
        ))}
      </TabbedShowLayout>
    </Show>
  );
}
