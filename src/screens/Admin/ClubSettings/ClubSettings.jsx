const ClubSettings = () => null;

export default ClubSettings;
