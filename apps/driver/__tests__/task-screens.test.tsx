import { screen, userEvent } from "@testing-library/react-native";
import { fill, openTaskAt, seeIn, tap, world } from "./support/world";

test("Call hands a stop's number to the dialler", async () => {
  const task = await openTaskAt("accepted");
  const [load, unload] = task.points;
  await world.dispatcher.editTask(task.id, {
    points: [{ ...load, contactPhone: "+48 601 234 567" }, unload],
  });
  const openURL = jest.spyOn(require("react-native").Linking, "openURL").mockResolvedValue(true);

  await tap("call-stop");

  expect(openURL).toHaveBeenCalledWith("tel:+48601234567");
});

test("an arrival's form closes when the truck is changed under it, and its reading is not sent", async () => {
  const { dispatcher } = world;
  const task = await openTaskAt("en_route_to_loading");
  await tap("next-status");
  await fill("field-odometerKm", "640000");

  await dispatcher.editTask(task.id, { vehicleId: await dispatcher.addVehicle() });

  await seeIn("form-closed", "Task changed by dispatcher");
  await seeIn("unsent-form", "640000");
  expect(screen.queryByTestId("send-status")).toBeNull();

  await userEvent.press(screen.getByText("Back to the task"));
  await tap("next-status");
  expect(await screen.findByTestId("field-odometerKm")).toHaveDisplayValue("");
  await seeIn("reuse", "Entered for another truck: Odometer: 640000");
});
