import ListSkeleton from "./ListSkeleton";
import UnavailableState from "./UnavailableState";

/** The footer of a paged list; `status` is usePagedResource's `nextPageStatus`. */
const NextPageFooter = ({ status }) => {
  if (status === "ready") {
    return null;
  }
  return status === "loading" ? (
    <ListSkeleton rowCount={2} />
  ) : (
    <UnavailableState status={status} isCompact />
  );
};

export default NextPageFooter;
