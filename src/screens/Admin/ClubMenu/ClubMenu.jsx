const ClubMenu = () => null;

export default ClubMenu;
