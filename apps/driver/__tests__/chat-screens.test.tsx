// What only a phone does in the chat: the system's notifications, and its camera permission.
import { screen, waitFor } from "@testing-library/react-native";
import { killApp, openApp, seeIn, signIn, tap, world } from "./support/world";

test("a message's notification opens its thread from a closed app", async () => {
  const { phone, dispatcher, driver } = world;
  await signIn();
  await tap("tab-chat");
  await screen.findByTestId("channel-support");
  await dispatcher.post(`/dispatch/drivers/${driver.id}/messages`, { text: "Gate 3 is open for you" });
  await waitFor(() => expect(phone.notifications).toHaveLength(1));

  killApp();
  phone.tapNotification(phone.notifications[0]);
  openApp();

  await seeIn("message-bubble", "Gate 3 is open for you");
});

test("a camera refusal links to the settings, and a photo goes once it is allowed", async () => {
  const { phone, dispatcher, driver } = world;
  phone.isCameraAllowed = false;
  await signIn();
  await tap("tab-chat");
  await tap("channel-support");
  await tap("add-photo");
  await tap("take-photo");
  await tap("camera-refused-action");
  expect(phone.settingsOpened).toBe(1);

  phone.isCameraAllowed = true;
  await tap("add-photo");
  await tap("take-photo");
  await screen.findByTestId("attached-photo");
  await tap("composer-send");

  await seeIn("delivery-note", "Sent");
  const { body } = await dispatcher.get(`/dispatch/drivers/${driver.id}/messages`);
  expect(body).toMatchObject([{ photoId: expect.any(String) }]);
});
