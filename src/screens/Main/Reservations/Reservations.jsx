const Reservations = () => null;

export default Reservations;
