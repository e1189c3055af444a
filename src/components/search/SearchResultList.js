import { useSearchResults } from "../../hooks/search/useSearch";
import PagedList from "../PagedList";
import NoResults from "./NoResults";
import SearchResultRow from "./SearchResultRow";

/** All results of one `type`. */
export default function SearchResultList({ search, type }) {
  return (
    <PagedList
      query={useSearchResults(search, type)}
      empty={<NoResults />}
      renderItem={(result) => <SearchResultRow result={result} search={search} />}
    />
  );
}
