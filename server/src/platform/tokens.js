import { createHash, createHmac, randomBytes } from "node:crypto";
import { createSigner, createVerifier } from "fast-jwt";

export const randomToken = (bytes = 32) => randomBytes(bytes).toString("base64url");

export const hashToken = (token) => createHash("sha256").update(token).digest("base64url");

/** Signed, expiring tokens. A token made for one purpose is refused for any other. */
export function createTokens({ secret, clock }) {
  const signer = createSigner({ key: secret, noTimestamp: true });
  // Expiry is checked below, by the portal's clock.
  const verifier = createVerifier({ key: secret, cache: 10_000, ignoreExpiration: true });

  return {
    sign: (purpose, claims, lifetime) =>
      signer({ ...claims, aud: purpose, exp: Math.floor(clock.after(lifetime) / 1000) }),

    /** The claims, or null when the token is forged, expired or for another purpose. */
    read(purpose, token) {
      try {
        const claims = verifier(token);
        return claims.aud === purpose && claims.exp * 1000 > clock.now() ? claims : null;
      } catch {
        return null;
      }
    },

    /** For short secrets such as codes, whose plain hash could be guessed from a database copy. */
    keyedHash: (text) => createHmac("sha256", secret).update(text).digest("base64url"),
  };
}
