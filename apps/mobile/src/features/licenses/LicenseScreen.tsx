import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import {
  PageContent,
  Screen,
  Separator,
  StackHeader,
  Text
} from "../../components/ui";
import type { RootScreenProps } from "../../navigation/routes";
import { spacing } from "../../theme";
import { useLicenses } from "./useLicenses";

/** Opens from the list, which has loaded the data. */
export function LicenseScreen({
  navigation,
  route
}: RootScreenProps<"License">) {
  const { t } = useTranslation();
  const { data } = useLicenses();
  const component = data?.components.find(
    ({ name }) => name === route.params.name
  );
  return (
    <Screen>
      <StackHeader
        title={t("licenses.detailTitle")}
        onBack={() => navigation.goBack()}
      />
      {data && component && (
        <PageContent>
          <View style={styles.summary}>
            <Text role="heading" variant="headline">
              {component.name}
            </Text>
            <Text variant="label" color="linkText">
              {component.license}
            </Text>
          </View>
          <Separator />
          {component.notice !== "" && (
            <Text selectable>{component.notice}</Text>
          )}
          <LicenseTerms terms={data.termsById[component.termsId] ?? ""} />
        </PageContent>
      )}
    </Screen>
  );
}

/** One `Text` per paragraph, because iOS draws each into one bitmap of limited height. */
function LicenseTerms({ terms }: { terms: string }) {
  return terms.split("\n\n").map((paragraph, index) => (
    <Text key={index} selectable color="textSecondary">
      {paragraph}
    </Text>
  ));
}

const styles = StyleSheet.create({ summary: { gap: spacing.xs } });
