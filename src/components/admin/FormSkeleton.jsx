import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import spacing, { radii, sizes } from "@assets/spacing";
import Skeleton from "../Skeleton";

const FormSkeleton = ({ fieldCount }) => {
  const { t } = useTranslation();

  return (
    <View accessible role="progressbar" aria-label={t("ui.loading")} style={styles.form}>
      {Array.from({ length: fieldCount }, (_, index) => (
        <View key={index} style={styles.field}>
          <Skeleton width={112} height={14} />
          <Skeleton height={sizes.control} radius={radii.input} />
        </View>
      ))}
    </View>
  );
};

export default FormSkeleton;

const styles = StyleSheet.create({
  form: { gap: spacing.gutter },
  field: { gap: spacing.sm },
});
