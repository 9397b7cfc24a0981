const NightSummary = () => null;

export default NightSummary;
