const EntryCode = () => null;

export default EntryCode;
