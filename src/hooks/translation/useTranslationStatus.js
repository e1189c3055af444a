import { useQuery } from "@tanstack/react-query";
import { fetchTranslationStatus } from "../../api/translation";
import { EPHEMERAL_QUERY } from "../../libs/queryClient";

export default function useTranslationStatus() {
  return useQuery({
    queryKey: ["translation", "status"],
    queryFn: fetchTranslationStatus,
    ...EPHEMERAL_QUERY,
  });
}
