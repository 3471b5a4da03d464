import { useQuery } from "@tanstack/react-query";
import { useSession } from "../../../app/hooks";

export function useSuggestions() {
  const { contacts } = useSession();
  return useQuery({
    queryKey: ["contacts", "suggestions"],
    queryFn: () => contacts.getSuggestions()
  });
}
