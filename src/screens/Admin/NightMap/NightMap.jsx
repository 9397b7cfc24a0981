const NightMap = () => null;

export default NightMap;
