const PreOrder = () => null;

export default PreOrder;
