const Announcements = () => null;

export default Announcements;
