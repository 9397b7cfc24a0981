import { useEffect, useId, useMemo } from "react";
import { useDispatch, useSelector } from "react-redux";
import resourceDefinitions from "@redux/resourceDefinitions";
import { getResourceKey } from "@redux/resourceKey";
import { selectIsOffline } from "@redux/selectors";
import { resourceReleased, resourceRequested } from "@redux/slices/resourceRequestsSlice";

const getStatus = (resource, isOffline) => {
  if (resource?.data !== undefined) {
    return "ready";
  }
  if (isOffline) {
    return "offline";
  }
  return resource?.errorKind ? "error" : "loading";
};

/**
 * Subscribes to a resource of resourceDefinitions while the component is mounted.
 *
 * @param {string} name
 * @param {object} [params] JSON values only.
 * @param {{ isEnabled?: boolean, isPaused?: boolean }} [options] A paused resource keeps its data.
 * @returns {{ data: any, status: "ready" | "loading" | "error" | "offline", isSynced: boolean }}
 *   `data` is undefined until `status` is "ready", and null for a missing document.
 */
const useResource = (name, params, { isEnabled = true, isPaused = false } = {}) => {
  const dispatch = useDispatch();
  const requestId = useId();
  const key = getResourceKey(name, params);
  const serializedParams = JSON.stringify(params ?? {});
  const isRequested = isEnabled && !resourceDefinitions[key]?.isResident;

  useEffect(() => {
    if (isRequested) {
      const request = { requestId, key, name, params: JSON.parse(serializedParams), isPaused };
      dispatch(resourceRequested(request));
    }
  }, [dispatch, isRequested, requestId, key, name, serializedParams, isPaused]);

  useEffect(
    () => (isRequested ? () => dispatch(resourceReleased(requestId)) : undefined),
    [dispatch, isRequested, requestId],
  );

  const resource = useSelector((state) => (isEnabled ? state.resources[key] : undefined));
  const status = useSelector((state) => getStatus(resource, selectIsOffline(state)));
  return useMemo(
    () => ({ data: resource?.data, status, isSynced: Boolean(resource?.isSynced) }),
    [resource, status],
  );
};

export default useResource;
