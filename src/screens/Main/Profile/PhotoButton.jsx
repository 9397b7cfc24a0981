import Camera from "lucide-react-native/icons/camera";
import ImageIcon from "lucide-react-native/icons/image";
import Trash from "lucide-react-native/icons/trash-2";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import colors from "@assets/colors";
import { radii } from "@assets/spacing";
import Avatar from "@components/Avatar";
import Button from "@components/Button";
import Icon from "@components/Icon";
import OfflineNotice from "@components/OfflineNotice";
import Sheet from "@components/Sheet";
import Touchable from "@components/Touchable";
import useConnection from "@hooks/useConnection";
import useDeferredSheetAction from "@hooks/useDeferredSheetAction";
import useResource from "@hooks/useResource";
import usePhotoUpload from "./usePhotoUpload";

const PhotoButton = ({ displayName }) => {
  const { t } = useTranslation();
  const { isOffline } = useConnection();
  const photoUrl = useResource("profilePhoto").data?.photoUrl;
  const { isPending, choosePhoto, removePhoto } = usePhotoUpload();
  const photoSheet = useDeferredSheetAction();

  return (
    <>
      <Touchable label={t("profile.changePhoto")} isBusy={isPending} onPress={photoSheet.open}>
        <Avatar name={displayName} photoUrl={photoUrl} size={76} />
        <View style={styles.badge}>
          {isPending ? (
            <ActivityIndicator size="small" color={colors.textInverse} />
          ) : (
            <Icon icon={Camera} size={15} color="textInverse" />
          )}
        </View>
      </Touchable>
      <Sheet
        {...photoSheet.sheetProps}
        title={t("profile.photoTitle")}
        subtitle={t("profile.photoMessage")}
        footer={
          <>
            <OfflineNotice />
            <Button
              icon={ImageIcon}
              label={t("profile.choosePhoto")}
              isDisabled={isOffline}
              onPress={() => photoSheet.closeAndRun(choosePhoto)}
            />
            {Boolean(photoUrl) && (
              <Button
                variant="danger"
                icon={Trash}
                label={t("profile.removePhoto")}
                isDisabled={isOffline}
                onPress={() => photoSheet.closeAndRun(removePhoto)}
              />
            )}
          </>
        }
      >
        <Avatar name={displayName} photoUrl={photoUrl} size={144} style={styles.preview} />
      </Sheet>
    </>
  );
};

export default PhotoButton;

const styles = StyleSheet.create({
  badge: {
    position: "absolute",
    right: -4,
    bottom: -4,
    width: 32,
    height: 32,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.accent,
  },
  preview: { alignSelf: "center" },
});
