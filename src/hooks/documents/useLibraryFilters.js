import { useNavigation, useRoute } from "@react-navigation/native";
import { DOCUMENT_KINDS } from "../../../common/documents";
import useSearchParameter from "../useSearchParameter";

/** The open folder, search, file kind and sort order, all kept in route parameters. */
export default function useLibraryFilters() {
  const navigation = useNavigation();
  const { id = null, kind, sort } = useRoute().params ?? {};
  return {
    ...useSearchParameter(),
    folderId: id,
    kind: DOCUMENT_KINDS.includes(kind) ? kind : undefined,
    sort: sort === "updated" ? sort : undefined,
    setKind: (value) => navigation.setParams({ kind: value || undefined }),
    setSort: (value) => navigation.setParams({ sort: value || undefined }),
  };
}
