import { useNavigation } from "@react-navigation/native";
import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useIsServerReachable } from "../../app/hooks";
import { CardSkeleton } from "../../components/CardSkeleton";
import { ConnectionBanner } from "../../components/ConnectionBanner";
import {
  Banner,
  LoadErrorView,
  PageContent,
  Screen,
  ScreenStateView,
  StackHeader
} from "../../components/ui";

interface SecurityPageProps<Data> {
  title: string;
  errorTitle: string;
  query: UseQueryResult<Data>;
  placeholderCount: number;
  children: (data: Data) => ReactNode;
}

/** A settings page whose content comes from the homeserver, with its loading, error and offline states. */
export function SecurityPage<Data>({
  title,
  errorTitle,
  query,
  placeholderCount,
  children
}: SecurityPageProps<Data>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isReachable = useIsServerReachable();
  const retryAction = {
    label: t("common.retry"),
    onPress: () => void query.refetch()
  };

  function renderContent() {
    if (query.data !== undefined) {
      return (
        <PageContent>
          {query.isError && isReachable && (
            <Banner
              tone="error"
              icon="alert-circle-outline"
              message={errorTitle}
              action={retryAction}
            />
          )}
          {children(query.data)}
        </PageContent>
      );
    }
    if (!isReachable)
      return (
        <ScreenStateView
          icon="cloud-offline-outline"
          title={errorTitle}
          description={t("security.loadsWhenOnline")}
        />
      );
    if (query.isError)
      return <LoadErrorView title={errorTitle} onRetry={query.refetch} />;
    return <CardSkeleton cardCount={placeholderCount} cardHeight={96} />;
  }

  return (
    <Screen>
      <StackHeader title={title} onBack={() => navigation.goBack()} />
      <ConnectionBanner />
      {renderContent()}
    </Screen>
  );
}
