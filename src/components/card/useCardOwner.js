import { useMemo } from "react";
import useResource from "@hooks/useResource";

/** The `owner` prop of a member card. `userId` defaults to the signed-in user. */
const useCardOwner = (userId) => {
  const { data: profile } = useResource("profile", { userId });
  const { data: photo } = useResource("profilePhoto", { userId });
  return useMemo(
    () => ({
      displayName: profile?.displayName ?? "",
      phone: profile?.phone,
      photoUrl: photo?.photoUrl,
    }),
    [profile, photo],
  );
};

export default useCardOwner;
