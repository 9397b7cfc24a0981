const AdminQueue = () => null;

export default AdminQueue;
