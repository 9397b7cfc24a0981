const MemberForm = () => null;

export default MemberForm;
