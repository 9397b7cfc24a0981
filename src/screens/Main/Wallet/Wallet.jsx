const Wallet = () => null;

export default Wallet;
