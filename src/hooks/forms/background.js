import { queryClient } from "../../libs/queryClient";
import { createEntriesQuery } from "./useEntries";
import { formsQuery } from "./useForms";

const syncForms = () => queryClient.prefetchInfiniteQuery(formsQuery);

export default {
  onChange(queryKey) {
    if (queryKey[0] === "forms") syncForms();
  },
  async sync() {
    await syncForms();
    await queryClient.prefetchInfiniteQuery(createEntriesQuery({ box: "sent" }));
  },
};
