import useConnection from "@hooks/useConnection";
import ListSkeleton from "./ListSkeleton";
import UnavailableState from "./UnavailableState";

/**
 * Renders `children(...data)` once every one of `resources` is ready; until then `skeleton`, or
 * the error or offline state.
 *
 * @param {object} props
 * @param {boolean} [props.requiresConnection] Shows the offline state even over loaded data.
 */
const ResourceView = ({
  resources,
  skeleton = <ListSkeleton />,
  requiresConnection = false,
  offlineMessage,
  isCompact,
  children,
}) => {
  const { isOffline } = useConnection();
  const statuses = resources.map(({ status }) => status);

  if (statuses.includes("offline") || (requiresConnection && isOffline)) {
    return <UnavailableState status="offline" message={offlineMessage} isCompact={isCompact} />;
  }
  if (statuses.includes("error")) {
    return <UnavailableState status="error" isCompact={isCompact} />;
  }
  if (statuses.includes("loading")) {
    return skeleton;
  }
  return children(...resources.map(({ data }) => data));
};

export default ResourceView;
