import { act, screen } from "@testing-library/react-native";
import { buildManagerProfile, buildMemberCard } from "@tests/app/support/builders";
import { rejectAsUnreachable, rejectWithRefusal } from "@tests/app/support/mockFunctions";
import { createDeferredResponse, getButton, renderWizard } from "@tests/app/support/renderWizard";

const openGuestsStep = async (options) => {
  const view = await renderWizard(options);
  await view.advanceSteps(2);
  const submitRequest = async () => {
    await view.advanceSteps(2);
    await view.press(/^Reserve /);
    return view.server.createReservation.mock.calls[0][0];
  };
  return { ...view, submitRequest };
};

const openAsAdmin = async (tabName, functions) => {
  const view = await openGuestsStep({ functions, resources: { profile: buildManagerProfile() } });
  await view.user.press(screen.getByRole("tab", { name: tabName }));
  return view;
};

const lookUpMember = async (findMemberByCard, cardNumber = "9940 1200 6312 7408") => {
  const view = await openAsAdmin("Member", { findMemberByCard });
  await view.user.paste(screen.getByLabelText("Member’s card number"), cardNumber);
  return view;
};

test("a party too large for its table cannot continue", async () => {
  const { pressRepeatedly } = await openGuestsStep();
  await pressRepeatedly("Increase: Guests", 5);

  expect(getButton("Continue")).toBeDisabled();
});

test("a party too large for its table can switch to one that fits", async () => {
  const { press, pressRepeatedly, submitRequest } = await openGuestsStep();
  await pressRepeatedly("Increase: Guests", 5);
  await press(/^Switch to V1/);

  expect(await submitRequest()).toMatchObject({ tableId: "V1", guests: 7 });
});

test("the note goes to the club", async () => {
  const { user, submitRequest } = await openGuestsStep();
  await user.paste(screen.getByLabelText("Note to the club (optional)"), "Cake at midnight");

  expect(await submitRequest()).toMatchObject({ note: "Cake at midnight" });
});

describe("own cards", () => {
  const goldCard = buildMemberCard({
    id: "gold",
    cardNumber: "9940120051860937",
    isPrimary: false,
  });

  test("the primary card is the default", async () => {
    const memberCards = [goldCard, buildMemberCard()];
    const { submitRequest } = await openGuestsStep({ resources: { memberCards } });

    expect(await submitRequest()).toMatchObject({ memberCardId: "card-1" });
  });

  test("a blocked primary card is skipped", async () => {
    const memberCards = [buildMemberCard({ blocked: true }), goldCard];
    const { submitRequest } = await openGuestsStep({ resources: { memberCards } });

    expect(await submitRequest()).toMatchObject({ memberCardId: "gold" });
  });

  test("another card can be chosen", async () => {
    const memberCards = [buildMemberCard(), goldCard];
    const { user, submitRequest } = await openGuestsStep({ resources: { memberCards } });
    await user.press(screen.getByRole("radio", { name: /0937/ }));

    expect(await submitRequest()).toMatchObject({ memberCardId: "gold" });
  });
});

describe("booking for someone else", () => {
  test("a guest is not offered it", async () => {
    await openGuestsStep();
    expect(screen.queryByRole("tab", { name: "Member" })).not.toBeOnTheScreen();
  });

  test("an admin books on the card that was found", async () => {
    const lookup = createDeferredResponse();
    const { submitRequest } = await lookUpMember(lookup.handler);
    await act(async () =>
      lookup.resolve({ userId: "ilqar", memberCardId: "ilqar-blue", displayName: "İlqar Qasımov" }),
    );

    expect(await submitRequest()).toMatchObject({ memberCardId: "ilqar-blue" });
  });

  test("an incomplete card number is not looked up", async () => {
    const { server } = await lookUpMember(rejectAsUnreachable, "9940 1200 6312 740");
    expect(server.findMemberByCard).not.toHaveBeenCalled();
  });

  test("a failed lookup can be repeated", async () => {
    const { server, press } = await lookUpMember(rejectAsUnreachable);
    await press("Find member");

    expect(server.findMemberByCard).toHaveBeenCalledTimes(2);
  });

  test("an admin books for the member that the route presets", async () => {
    const member = {
      memberCardId: "ilqar-blue",
      displayName: "İlqar Qasımov",
      cardNumber: "9940120063127408",
    };
    const { submitRequest } = await openGuestsStep({
      params: { businessDate: "2027-01-16", tableId: "T12", member },
      resources: { profile: buildManagerProfile() },
    });

    expect(await submitRequest()).toMatchObject({ memberCardId: "ilqar-blue" });
  });

  test("an unknown card shows the server's text and cannot continue", async () => {
    await lookUpMember(() => rejectWithRefusal("unknownCardNumber", "No such card."));

    expect(screen.getByText("No such card.")).toBeOnTheScreen();
    expect(getButton("Continue")).toBeDisabled();
  });

  test("an admin books for a non-member by name and phone", async () => {
    const { user, submitRequest } = await openAsAdmin("Non-member");
    await user.paste(screen.getByLabelText("Guest’s name"), "Samir");
    await user.paste(screen.getByLabelText("Guest’s phone"), "050 765 43 21");

    expect(await submitRequest()).toMatchObject({
      guestName: "Samir",
      guestPhone: "+994507654321",
    });
  });

  test("a non-member's invalid phone is reported beside its field", async () => {
    const { user, press } = await openAsAdmin("Non-member");
    await user.paste(screen.getByLabelText("Guest’s phone"), "12");
    await press("Continue");

    expect(screen.getByText("Enter a number like 050 123 45 67")).toBeOnTheScreen();
  });
});
