import { useQuery } from "@tanstack/react-query";
import { fetchPerson } from "../../api/people";
import { listCachedItems } from "../../libs/queryClient";

/** Finds a person in the cached lists, so that a profile opens at once and offline. */
function findListedPerson(id) {
  return listCachedItems(["people", "list"]).find((person) => person.id === id);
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
