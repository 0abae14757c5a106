import { succeeded } from "./support";
import { TestSocket } from "./support/socket";
import { serverForSuite } from "./support/suite";

const suite = serverForSuite();

test("a changed name or truck is pushed to its driver, and a record sent again unchanged is not", async () => {
  const { dispatch } = suite.server;
  const driver = await dispatch.addDriver({ vehicleId: await dispatch.addVehicle() });
  const socket = await TestSocket.open(driver);
  async function pushesAfter(path: string, body: object) {
    await succeeded(dispatch.put(path, body));
    await socket.ping();
    return socket.ofType("push").map(({ kind }) => kind);
  }
  const { user } = driver;
  const [driverPath, vehiclePath] = [`/dispatch/drivers/${user.id}`, `/dispatch/vehicles/${user.vehicleId}`];

  expect(await pushesAfter(driverPath, user)).toEqual([]);
  expect(await pushesAfter(vehiclePath, { ...user.vehicle })).toEqual([]);
  expect(await pushesAfter(driverPath, { ...user, fullName: "Marek Kowal" })).toEqual(["account"]);
  expect(await pushesAfter(vehiclePath, { ...user.vehicle, plate: "WX 9000A" })).toEqual([
    "account",
    "account",
  ]);
});
