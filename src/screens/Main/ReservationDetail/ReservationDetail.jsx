const ReservationDetail = () => null;

export default ReservationDetail;
