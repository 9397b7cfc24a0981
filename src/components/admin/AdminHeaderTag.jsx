import useConnection from "@hooks/useConnection";
import AdminBadge from "../AdminBadge";
import OfflineTag from "../OfflineTag";

/** A header has room for one tag, and the offline one takes priority. */
const AdminHeaderTag = () => (useConnection().isOffline ? <OfflineTag /> : <AdminBadge />);

export default AdminHeaderTag;
