import { doorHost, manager } from "../support/clubFixture.js";
import { startRequests } from "../support/countOutcomes.js";
import { DEFAULT_NOW, getErrorCode, setUpTestServer } from "../support/createTestServer.js";

const server = setUpTestServer();

describe("saveMenuItem", () => {
  const saveMenuItem = (overrides) =>
    server.callOperation("saveMenuItem", manager, {
      name: "Tea",
      category: "Soft",
      icon: "soft",
      price: 800,
      available: true,
      ...overrides,
    });

  const readMenuItem = ({ menuItemId }) => server.readDocument(`menuItems/${menuItemId}`);

  test("adds a new item at the end of the menu", async () => {
    await server.database.doc("menuItems/platter").update({ sortOrder: 7 });

    const reply = await saveMenuItem({ clientRequestId: "new" });

    expect(await readMenuItem(reply)).toMatchObject({ name: "Tea", price: 800, sortOrder: 8 });
  });

  test("a retry adds no second item", async () => {
    const firstReply = await saveMenuItem({ clientRequestId: "new" });

    expect(await saveMenuItem({ clientRequestId: "new" })).toEqual(firstReply);
    expect(await server.readCollection("menuItems")).toHaveLength(4);
  });

  test("an edit without translations keeps the stored ones", async () => {
    await saveMenuItem({ menuItemId: "platter", translations: { az: { name: "Çay" } } });

    const reply = await saveMenuItem({ menuItemId: "platter", price: 900 });

    expect(await readMenuItem(reply)).toMatchObject({
      price: 900,
      translations: { az: { name: "Çay" } },
    });
  });

  test("an edit with translations replaces the stored ones", async () => {
    await saveMenuItem({ menuItemId: "platter", translations: { az: { name: "Çay" } } });

    const reply = await saveMenuItem({ menuItemId: "platter", translations: {} });

    expect((await readMenuItem(reply)).translations).toEqual({});
  });

  test("refuses an unknown item", async () => {
    expect(await getErrorCode(saveMenuItem({ menuItemId: "missing" }))).toBe("menuItemNotFound");
  });

  test("needs a menuItemId or a clientRequestId", async () => {
    expect(await getErrorCode(saveMenuItem())).toBe("invalidInput");
  });
});

test("floor staff can mark a menu item as sold out", async () => {
  await server.callOperation("setMenuItemAvailability", doorHost, {
    menuItemId: "prosecco",
    available: false,
  });

  expect(await server.readDocument("menuItems/prosecco")).toMatchObject({ available: false });
});

describe("sendAnnouncement", () => {
  const sendAnnouncement = (overrides) =>
    server.callOperation("sendAnnouncement", manager, {
      clientRequestId: "jazz",
      title: "Jazz night",
      body: "Live from 22:00.",
      ...overrides,
    });

  test("stores the text, its translations and the time", async () => {
    const { announcementId } = await sendAnnouncement({
      translations: { az: { title: "Caz gecəsi" } },
    });

    expect(await server.readDocument(`announcements/${announcementId}`)).toMatchObject({
      title: "Jazz night",
      body: "Live from 22:00.",
      imageUrl: null,
      translations: { az: { title: "Caz gecəsi" } },
      sentAt: DEFAULT_NOW,
    });
  });

  test("one request sent 10 times at once announces once", async () => {
    await Promise.all(startRequests(10, () => sendAnnouncement()));

    expect(await server.readCollection("announcements")).toHaveLength(1);
  });

  test("refuses an image that is not https", async () => {
    const request = sendAnnouncement({ imageUrl: "http://example.com/a.jpg" });

    expect(await getErrorCode(request)).toBe("invalidInput");
  });
});
