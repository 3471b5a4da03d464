import { isTokenRejected, MatrixError, TransportError } from "./errors";

test.each([
  [
    "java.security.cert.CertPathValidatorException: Trust anchor for certification path not found.",
    "untrustedCertificate"
  ],
  ["The certificate for this server is invalid.", "untrustedCertificate"],
  [
    'Unable to resolve host "example.org": No address associated with hostname',
    "hostNotFound"
  ],
  ["ECONNABORTED: timeout of 8000ms exceeded", "timeout"],
  ["ECONNREFUSED: connect ECONNREFUSED 127.0.0.1:1", "connectionFailed"]
])(
  "the transport failure %j is classified as %s",
  (description, expectedReason) => {
    expect(new TransportError(description).reason).toBe(expectedReason);
  }
);

test.each([
  [{ errcode: "M_UNKNOWN_TOKEN" }, true],
  [{ errcode: "M_FORBIDDEN", flows: [] }, false],
  [{ errcode: "M_MISSING_TOKEN" }, false],
  [{}, false]
])("a 401 with the body %j ends the session: %s", (body, expected) => {
  expect(isTokenRejected(new MatrixError(401, body, null))).toBe(expected);
});
