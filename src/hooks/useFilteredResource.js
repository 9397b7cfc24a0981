import { useMemo } from "react";
import usePagedResource from "./usePagedResource";
import useResource from "./useResource";

/**
 * usePagedResource for a resident list, narrowed on the server by `filter`. Only the unfiltered
 * list is cached, so while the filtered one is unavailable offline, the cached rows that match
 * `filter` are returned.
 *
 * @param {Object<string, string | undefined>} filter Field values; undefined matches every row.
 */
const useFilteredResource = (name, filter) => {
  const pagedResource = usePagedResource(name, filter);
  const { data: cachedRows } = useResource(name);
  const serializedFilter = JSON.stringify(filter);

  const matchingRows = useMemo(() => {
    const conditions = Object.entries(JSON.parse(serializedFilter));
    return cachedRows?.filter((row) => conditions.every(([field, value]) => row[field] === value));
  }, [cachedRows, serializedFilter]);

  return pagedResource.status === "offline" && matchingRows?.length > 0
    ? { ...pagedResource, data: matchingRows, status: "ready" }
    : pagedResource;
};

export default useFilteredResource;
