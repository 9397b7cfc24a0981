const Club = () => null;

export default Club;
