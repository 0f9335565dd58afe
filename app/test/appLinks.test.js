import { appLinkOf } from "../src/utils/appLinkOf";

test.each([
  ["upi://pay?pa=a@b&am=1.00", "upi://pay?pa=a@b&am=1.00"],
  ["tez://upi/pay?pa=a@b", "tez://upi/pay?pa=a@b"],
  ["PhonePe://pay?pa=a@b", "PhonePe://pay?pa=a@b"],
  ["intent://pay?pa=a@b#Intent;scheme=upi;package=com.phonepe.app;end", "upi://pay?pa=a@b"],
  ["intent://pay?pa=a@b#Intent;package=net.one97.paytm;scheme=paytmmp;end", "paytmmp://pay?pa=a@b"],
  ["intent://x#Intent;component=com.example/.Secret;end", null],
  ["intent:///data/x#Intent;scheme=file;end", null],
  ["residentialportal://profile/deletion", null],
  ["https://gateway.example/checkout", null],
])("a page's link %s reaches another app as %s", (url, link) => {
  expect(appLinkOf(url)).toBe(link);
});
