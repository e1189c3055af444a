import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { fetchResource } from "../../api/planner";
import usePagedQuery from "../usePagedQuery";
import { createResourcesQuery } from "./queries";

export function useResources(search) {
  return usePagedQuery({ ...createResourcesQuery(search), placeholderData: keepPreviousData });
}

/** The resource with `id`, or undefined. It costs a request only beyond the loaded pages. */
export function useResource(id) {
  const resources = useResources("");
  const listedResource = resources.data?.find((resource) => resource.id === id);
  const { data: fetchedResource } = useQuery({
    queryKey: ["planner", "resources", "detail", id],
    queryFn: () => fetchResource(id),
    enabled: Boolean(id) && resources.hasNextPage && !listedResource,
  });
  return listedResource ?? fetchedResource;
}
