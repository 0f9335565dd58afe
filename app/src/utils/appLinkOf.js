// UPI's own scheme, those of the common UPI apps, and the phone's dialler and mail.
const SCHEMES = "upi tez gpay phonepe paytm paytmmp bhim credpay mobikwik tel mailto".split(" ");
const ANDROID_INTENT = /^intent:([^#]*)#Intent;(?:.*?;)?scheme=([^;]+);/i;

/**
 * The link to hand to another app, or null if a page may not open it. An Android intent can name
 * any screen of any app, so only the plain link inside it is passed on.
 */
export function appLinkOf(url) {
  const [, rest, scheme] = url.match(ANDROID_INTENT) ?? [];
  const link = scheme ? `${scheme}:${rest}` : url;
  return SCHEMES.includes(link.split(":")[0].toLowerCase()) ? link : null;
}
