import { useQuery } from "@tanstack/react-query";
import { MAX_PAGE_SIZE } from "../../../common/validation";
import { fetchForm, fetchForms } from "../../api/forms";
import { cachePageItems, createPagedQuery } from "../../libs/queryClient";
import usePagedQuery from "../usePagedQuery";

export const FORMS_KEY = ["forms"];

const getFormKey = (id) => ["forms", "detail", id];

export const formsQuery = createPagedQuery(["forms", "list"], async (page) =>
  cachePageItems(await fetchForms({ limit: MAX_PAGE_SIZE, ...page }), getFormKey),
);

export function useForms() {
  return usePagedQuery(formsQuery);
}

export function useFormDetail(id) {
  return useQuery({ queryKey: getFormKey(id), queryFn: () => fetchForm(id) });
}
