import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";
import { isActiveStatus, isUpcomingStatus } from "@khazri/domain/reservationStatus";
import spacing from "@assets/spacing";
import AdminBadge from "@components/AdminBadge";
import AppText from "@components/AppText";
import MinimumSpendProgress from "@components/menu/MinimumSpendProgress";
import NotificationPrompt from "@components/notification/NotificationPrompt";
import OfflineTag from "@components/OfflineTag";
import Receipt from "@components/receipt/Receipt";
import ReservationStatusTag from "@components/reservation/ReservationStatusTag";
import Screen from "@components/Screen";
import ScreenHeader from "@components/ScreenHeader";
import useConnection from "@hooks/useConnection";
import useNow from "@hooks/useNow";
import { selectIsAdmin, selectUserId } from "@redux/selectors";
import BarcodeSection from "./BarcodeSection";
import DetailFooter from "./DetailFooter";
import DetailSheets from "./DetailSheets";
import EditActionBar from "./EditActionBar";
import EntrySection from "./EntrySection";
import GuestCard from "./GuestCard";
import listActions from "./listActions";
import ReceiptEntrance from "./ReceiptEntrance";
import ShareButton from "./ShareButton";
import useReservationActions from "./useReservationActions";
import VisitNotes from "./VisitNotes";

const LoadedDetail = ({ reservation, isNew }) => {
  const { t } = useTranslation();
  const now = useNow();
  const { isOffline } = useConnection();
  const isAdmin = useSelector(selectIsAdmin);
  const isOwner = useSelector(selectUserId) === reservation.userId;
  const { startAction, pendingAction, openSheet, closeSheet } = useReservationActions({
    reservation,
    now,
    isAdmin,
  });

  const { status } = reservation;
  const { mainActions, editActions } = listActions({ reservation, now, isAdmin, isOwner });
  const hasFooter = isOffline || mainActions.length > 0 || editActions.length > 0;
  const hasInlineActions = !isOffline && mainActions.length > 0 && editActions.length > 0;
  const isJustBooked = isNew && isUpcomingStatus(status);
  const isPaid = status === "billCompleted";

  return (
    <Screen
      glow={isJustBooked}
      header={
        <ScreenHeader
          title={t("reservation.detail.title")}
          right={isActiveStatus(status) && <ShareButton reservation={reservation} />}
        />
      }
      footer={
        hasFooter && (
          <DetailFooter
            status={status}
            mainActions={mainActions}
            editActions={editActions}
            pendingAction={pendingAction}
            onAction={startAction}
          />
        )
      }
      contentStyle={styles.content}
    >
      {isJustBooked && (
        <AppText role="heading" variant="title" align="center">
          {isOwner
            ? t(`reservation.detail.booked.${status}`)
            : t("reservation.detail.bookedForGuest")}
        </AppText>
      )}
      <View aria-live="polite" style={styles.tags}>
        <ReservationStatusTag status={status} />
        <OfflineTag />
        {isAdmin && <AdminBadge />}
      </View>
      {isAdmin && !isOwner && <GuestCard reservation={reservation} />}
      {hasInlineActions && <EditActionBar actions={editActions} onAction={startAction} />}
      {isJustBooked && isOwner && <NotificationPrompt subject="reservation" />}
      <ReceiptEntrance isAnimated={isNew}>
        <Receipt
          reservation={reservation}
          entrySection={!isPaid && <EntrySection reservation={reservation} />}
          footerSection={isPaid && <BarcodeSection reservation={reservation} now={now} />}
        />
      </ReceiptEntrance>
      {isOwner && isUpcomingStatus(status) ? (
        <VisitNotes reservation={reservation} now={now} isAdmin={isAdmin} />
      ) : (
        isActiveStatus(status) && (
          <MinimumSpendProgress subtotal={reservation.subtotal} minSpend={reservation.minSpend} />
        )
      )}
      <DetailSheets reservation={reservation} openSheet={openSheet} onClose={closeSheet} />
    </Screen>
  );
};

export default LoadedDetail;

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  tags: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", gap: spacing.sm },
});
