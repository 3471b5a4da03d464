import { useTranslation } from "react-i18next";
import { usePlatform } from "../../app/hooks";
import { Button, useSnackbar } from "../../components/ui";

export function CopyButton({ text }: { text: string }) {
  const { t } = useTranslation();
  const { clipboard } = usePlatform();
  const showSnackbar = useSnackbar();

  function copyText() {
    clipboard.writeText(text);
    showSnackbar({ message: t("bridges.copied") });
  }

  return (
    <Button
      label={t("bridges.copy")}
      icon="copy-outline"
      variant="secondary"
      compact
      onPress={copyText}
    />
  );
}
