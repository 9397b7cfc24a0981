import { useEffect, useMemo, useState } from "react";
import { createSearchTerms } from "@khazri/domain/search";
import { PAGE_SIZE } from "@api/queryLimits";
import usePagedResource from "@hooks/usePagedResource";

const DEBOUNCE_MS = 200;

/**
 * A paged resource of the members that match `query`. Firestore matches one token per query, so it
 * gets the longest term and the others are matched here.
 */
const useMemberSearch = (query) => {
  const [debouncedQuery, setDebouncedQuery] = useState(query);
  const terms = useMemo(() => createSearchTerms(debouncedQuery), [debouncedQuery]);
  const resource = usePagedResource("members", { searchToken: terms[0] });
  const { data, hasMore, loadMore } = resource;

  const members = useMemo(
    () => data?.filter(({ searchTokens }) => terms.every((term) => searchTokens.includes(term))),
    [data, terms],
  );

  useEffect(() => {
    const timeoutId = setTimeout(() => setDebouncedQuery(query), DEBOUNCE_MS);
    return () => clearTimeout(timeoutId);
  }, [query]);

  // A page that the other terms filter out leaves no rows to scroll to its end.
  const isPageShort = hasMore && members.length < PAGE_SIZE;
  useEffect(() => {
    if (isPageShort) {
      loadMore();
    }
  }, [isPageShort, loadMore]);

  return { ...resource, data: members, searchToken: terms[0] };
};

export default useMemberSearch;
