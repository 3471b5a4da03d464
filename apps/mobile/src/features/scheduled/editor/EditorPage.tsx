import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import {
  Banner,
  PageContent,
  Screen,
  StackHeader
} from "../../../components/ui";
import { DiscardGuard } from "../../../components/DiscardGuard";
import { describeScheduleError } from "../useScheduleFeedback";
import { ScheduleFields } from "./ScheduleFields";
import type { ScheduleForm } from "./useScheduleForm";

interface EditorPageProps {
  title: string;
  form: ScheduleForm;
  banner?: ReactNode;
  /** The buttons. */
  children: ReactNode;
}

export function EditorPage({ title, form, banner, children }: EditorPageProps) {
  const navigation = useNavigation();
  const { thread, values, error } = form;
  return (
    <Screen>
      <StackHeader title={title} onBack={() => navigation.goBack()} />
      <PageContent>
        {banner}
        <ScheduleFields
          thread={thread}
          values={values}
          autoFocus={values.body === ""}
          onChange={form.changeValues}
        />
        {error && (
          <Banner
            tone="error"
            icon="alert-circle-outline"
            message={describeScheduleError(error, values.network)}
          />
        )}
        {children}
      </PageContent>
      <DiscardGuard hasInput={form.hasUnsavedInput} />
      {form.warningSheet}
    </Screen>
  );
}
