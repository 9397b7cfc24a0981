const History = () => null;

export default History;
