const Bill = () => null;

export default Bill;
