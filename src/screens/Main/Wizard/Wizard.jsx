const Wizard = () => null;

export default Wizard;
