const Door = () => null;

export default Door;
