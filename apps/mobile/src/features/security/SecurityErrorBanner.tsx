import { Banner } from "../../components/ui";
import { describeSecurityError } from "./security-errors";

export function SecurityErrorBanner({ error }: { error: Error | null }) {
  const message = describeSecurityError(error);
  if (message === undefined) return null;
  return <Banner tone="error" icon="alert-circle-outline" message={message} />;
}
