const Night = () => null;

export default Night;
