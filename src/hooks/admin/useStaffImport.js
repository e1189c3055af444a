import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { sendStaffList } from "../../api/admin";
import { EPHEMERAL_QUERY } from "../../libs/queryClient";
import useAdminMutation from "./useAdminMutation";

/**
 * Previews and applies the import of a local `file`. `options` holds the admin's corrections:
 * `{ encoding?, sheet?, hasHeader?, mapping? }`, where `mapping` has a field or null for each column.
 */
export default function useStaffImport(file) {
  const [options, setOptions] = useState({});
  const params = { ...options, mapping: options.mapping?.join(",") };
  const importMutation = useAdminMutation(() => sendStaffList(file, { ...params, apply: true }), {
    // The screen shows the error in place.
    onError: undefined,
  });
  const previewQuery = useQuery({
    queryKey: ["admin", "importPreview", file.id, params],
    queryFn: ({ signal }) => sendStaffList(file, params, signal),
    ...EPHEMERAL_QUERY,
    gcTime: 0,
    staleTime: Infinity,
    placeholderData: keepPreviousData,
    enabled: !importMutation.isPending && !importMutation.isSuccess,
  });
  const changeOptions = (changes) => setOptions({ ...options, ...changes });
  return { options, changeOptions, previewQuery, importMutation };
}
