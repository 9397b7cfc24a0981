const Venue = () => null;

export default Venue;
