const ClubTables = () => null;

export default ClubTables;
