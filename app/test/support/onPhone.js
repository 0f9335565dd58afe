import { act, configure, fireEvent, render, screen } from "@testing-library/react-native";
import axios from "axios";
import App from "../../App";

configure({ asyncUtilTimeout: 30_000 });

export const server = axios.create({ baseURL: process.env.EXPO_PUBLIC_SERVER_URL });

/** Calls the server tests' maker, as in `make("partPaidHome")`. */
export const make = async (name, ...input) =>
  (await axios.post(`${process.env.MAKER_URL}/${name}`, input)).data;

export async function press(name) {
  const buttons = await screen.findAllByRole("button", { name });
  await act(async () => fireEvent.press(buttons.at(-1)));
}

export async function type(label, text) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

export async function openAppAndSignIn(phone) {
  render(<App />);
  await type("Mobile number", phone);
  await press("Send code");
  const [code] = (await screen.findByText(/Demo code/)).props.children.match(/\d{6}/);
  await type("6-digit code", code);
}
