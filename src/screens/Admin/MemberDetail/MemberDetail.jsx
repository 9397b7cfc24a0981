const MemberDetail = () => null;

export default MemberDetail;
