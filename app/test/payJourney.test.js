import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen, waitFor } from "@testing-library/react-native";
import { items as secureItems } from "expo-secure-store";
import { jwtDecode } from "jwt-decode";
import { make, openAppAndSignIn, press, server, type } from "./support/onPhone";

const shownPage = () => waitFor(() => screen.UNSAFE_getByType("WebView").props.source.uri);

test("a buyer signs in, pays the rest of an instalment and opens the receipt", async () => {
  const { owner, project } = await make("partPaidHome");
  await openAppAndSignIn(owner.phone);

  await press("Pay");
  await type("Amount to pay", "60,001");
  expect(await screen.findByText(/no more than the outstanding ₹60,000/)).toBeTruthy();
  await type("Amount to pay", "60000");
  await press("Pay ₹60,000");

  const handoffUrl = await shownPage();
  expect((await server.get(handoffUrl)).data).toContain("₹60,000");
  const { paymentId } = jwtDecode(new URL(handoffUrl).pathname.split("/").at(-1));
  await server.post(`/demo/gateway/${paymentId}`, { outcome: "succeeded" });

  await press("View receipt");
  await screen.findAllByText(new RegExp(`${project.receiptPrefix}/.*/000002`));
  expect((await server.get(await shownPage())).status).toBe(200);

  const { refreshToken } = JSON.parse(secureItems.get("credentials"));
  const plainStorage = JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
  expect(plainStorage).not.toContain(refreshToken);
});
