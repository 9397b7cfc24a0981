const AnnouncementDetail = () => null;

export default AnnouncementDetail;
