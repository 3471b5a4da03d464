import { i18n } from "../../i18n";

const METERS_PER_KILOMETER = 1000;

export function describeAccuracy(accuracyMeters: number): string {
  return accuracyMeters < METERS_PER_KILOMETER
    ? i18n.t("location.accuracyInMeters", { count: Math.ceil(accuracyMeters) })
    : i18n.t("location.accuracyInKilometers", {
        count: Math.ceil(accuracyMeters / METERS_PER_KILOMETER)
      });
}
