import type { Network } from "@sheaf/core/bridges";
import { formatNetworkNames } from "./network-names";

test.each<[Network[], string]>([
  [["signal"], "Signal"],
  [["signal", "whatsapp"], "Signal and WhatsApp"],
  [["sms", "matrix", "other:Discord"], "SMS, Matrix and Discord"]
])("%j is listed as %j", (networks, expected) => {
  expect(formatNetworkNames(networks)).toBe(expected);
});
