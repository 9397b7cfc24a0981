const Profile = () => null;

export default Profile;
