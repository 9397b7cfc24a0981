const Queue = () => null;

export default Queue;
