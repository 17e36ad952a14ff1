/** A P-256 key pair for the stand-in store. Only the dev and test entries trust it. */
export const DEV_ENTITLEMENT_PRIVATE_KEY_HEX =
  '3df9357e51c5b3b0155765a689629587bd7a5ce2b96c9fdfc8232f0cc71f68a9';

export const DEV_ENTITLEMENT_PUBLIC_KEY_PEM = `-----BEGIN PUBLIC KEY-----
MFkwEwYHKoZIzj0CAQYIKoZIzj0DAQcDQgAELP3tA3XXuEUdyfJGW9lKvL3C4Vgo
FBl15gBTe+IN8195+03IAT9dPdFrUFQ09+tvW6YA9Yqz3Pl1hZ6q3/GfYw==
-----END PUBLIC KEY-----`;
