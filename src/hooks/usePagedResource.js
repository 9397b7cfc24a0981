import { useState } from "react";
import { PAGE_SIZE } from "@api/queryLimits";
import { getResourceKey } from "@redux/resourceKey";
import useResource from "./useResource";

/**
 * A live list that grows through `loadMore`. The limit doubles each time, so every loaded row
 * stays live and the documents read in all stay under twice the rows shown.
 */
const usePagedResource = (name, params) => {
  const listKey = getResourceKey(name, params);
  const [lastExtension, setLastExtension] = useState(null);
  const extension = lastExtension?.listKey === listKey ? lastExtension : null;
  const limit = extension?.limit ?? PAGE_SIZE;
  const resource = useResource(name, { ...params, limit: extension?.limit });

  const isExtending = extension !== null && resource.data === undefined;
  const data = isExtending ? extension.previousData : resource.data;
  const hasMore = isExtending || data?.length >= limit;

  const loadMore = () => {
    if (hasMore && !isExtending) {
      setLastExtension({ listKey, limit: limit * 2, previousData: data });
    }
  };

  return {
    data,
    status: isExtending ? "ready" : resource.status,
    /** The status of the page that `loadMore` asked for. */
    nextPageStatus: isExtending ? resource.status : "ready",
    hasMore,
    loadMore,
  };
};

export default usePagedResource;
