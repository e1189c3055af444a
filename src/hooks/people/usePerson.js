import { useQuery } from "@tanstack/react-query";
import { fetchPerson } from "../../api/people";
import { queryClient } from "../../libs/queryClient";

/** Finds a person in the cached lists, so that a profile opens at once and offline. */
function findListedPerson(id) {
  return queryClient
    .getQueriesData({ queryKey: ["people", "list"] })
    .flatMap(([, data]) => data?.pages.flatMap((page) => page.items) ?? [])
    .find((person) => person.id === id);
}

export default function usePerson(id) {
  return useQuery({
    queryKey: ["people", "detail", id],
    queryFn: () => fetchPerson(id),
    initialData: () => findListedPerson(id),
    initialDataUpdatedAt: 0,
    enabled: Boolean(id),
  });
}
