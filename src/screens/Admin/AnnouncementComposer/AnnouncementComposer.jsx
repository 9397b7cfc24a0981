const AnnouncementComposer = () => null;

export default AnnouncementComposer;
