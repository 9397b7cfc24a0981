import { StyleSheet } from "react-native";
import colors, { withOpacity } from "@assets/colors";
import Avatar from "../Avatar";

/** The card's own photo, else the owner's profile photo, else the owner's initials. */
const CardPhoto = ({ card, owner, size }) => (
  <Avatar
    name={owner.displayName}
    photoUrl={card.photoUrl || owner.photoUrl}
    size={size}
    style={styles.photo}
  />
);

export default CardPhoto;

const styles = StyleSheet.create({
  photo: {
    borderWidth: 1.5,
    borderColor: withOpacity(colors.white, 0.55),
    backgroundColor: withOpacity(colors.black, 0.28),
  },
});
