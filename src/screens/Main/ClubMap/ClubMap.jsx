const ClubMap = () => null;

export default ClubMap;
