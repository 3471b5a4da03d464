import {
  applyServerEdits,
  parseAiEndpoint,
  parseApiKey,
  type AiFailure,
  type AiServer
} from "@sheaf/core/reply-suggestions";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useSession } from "../../app/hooks";
import { useSnackbar } from "../../components/ui";

const EMPTY_SERVER: AiServer = { endpoint: "", model: "", apiKey: "" };

/** Each starts with a connection test, so that only a working server is saved. */
type FormAction = "test" | "chooseModel" | "save" | "enable";

type FormOutcome = AiFailure | "invalidAddress" | "invalidKey" | "connected";

export function useServerForm(initialServer: AiServer | null) {
  const { t } = useTranslation();
  const { replySuggestions } = useSession();
  const showSnackbar = useSnackbar();
  const [savedServer, setSavedServer] = useState(initialServer ?? EMPTY_SERVER);
  const [edits, setEdits] = useState<Partial<AiServer>>({});
  const [outcome, setOutcome] = useState<FormOutcome | null>(null);
  const [offeredModels, setOfferedModels] = useState<string[]>([]);
  const [confirmedUrl, setConfirmedUrl] = useState(savedServer.endpoint);
  const [unconfirmedAction, setUnconfirmedAction] = useState<FormAction | null>(
    null
  );
  const fields = applyServerEdits(savedServer, edits);
  const endpoint = parseAiEndpoint(fields.endpoint);
  const hasSavedServer = savedServer !== EMPTY_SERVER;
  const hasChanges =
    fields.endpoint !== savedServer.endpoint ||
    fields.model !== savedServer.model ||
    fields.apiKey !== savedServer.apiKey;
  const showSaveError = () => showSnackbar({ message: t("ai.saveFailed") });

  function changeFields(changes: Partial<AiServer>) {
    setEdits({ ...edits, ...changes });
    setOutcome(null);
  }

  async function submitServer(action: FormAction, server: AiServer) {
    const { models, model, failure } =
      await replySuggestions.testConnection(server);
    const testedServer = { ...server, model };
    setOutcome(failure ?? "connected");
    if (models.length > 0)
      setEdits({ ...edits, endpoint: server.endpoint, model });
    if (action === "chooseModel") setOfferedModels(models);
    if (failure || action === "test" || action === "chooseModel") return;

    await replySuggestions.saveServer(testedServer);
    setSavedServer(testedServer);
    setEdits({});
    if (action === "enable") replySuggestions.setEnabled(true);
    showSnackbar({ message: t("ai.saved") });
  }

  const actionMutation = useMutation({
    mutationFn: (request: { action: FormAction; server: AiServer }) =>
      submitServer(request.action, request.server),
    onError: showSaveError
  });
  const deleteMutation = useMutation({
    mutationFn: () => replySuggestions.deleteServer(),
    onSuccess() {
      setSavedServer(EMPTY_SERVER);
      changeFields(EMPTY_SERVER);
    },
    onError: showSaveError
  });

  function submitForm(
    action: FormAction,
    isConfirmed = endpoint?.url === confirmedUrl
  ) {
    const apiKey = parseApiKey(fields.apiKey);
    if (actionMutation.isPending) return;
    if (!endpoint) return setOutcome("invalidAddress");
    if (apiKey === null) return setOutcome("invalidKey");
    if (endpoint.isPlainHttp && !isConfirmed)
      return setUnconfirmedAction(action);

    setUnconfirmedAction(null);
    setConfirmedUrl(endpoint.url);
    setOutcome(null);
    actionMutation.mutate({
      action,
      server: { ...fields, endpoint: endpoint.url, apiKey }
    });
  }

  return {
    fields,
    outcome,
    offeredModels,
    hasChanges,
    hasSavedServer,
    pendingAction: actionMutation.isPending
      ? actionMutation.variables.action
      : null,
    needsPlainHttpConfirmation: unconfirmedAction !== null,
    changeFields,
    submitForm,
    setEnabled: (isEnabled: boolean) => {
      if (isEnabled && (hasChanges || !hasSavedServer)) submitForm("enable");
      else replySuggestions.setEnabled(isEnabled);
    },
    confirmPlainHttp: () => {
      if (unconfirmedAction) submitForm(unconfirmedAction, true);
    },
    cancelPlainHttp: () => setUnconfirmedAction(null),
    closeModelSheet: () => setOfferedModels([]),
    deleteServer: () => deleteMutation.mutate()
  };
}

export type ServerForm = ReturnType<typeof useServerForm>;
