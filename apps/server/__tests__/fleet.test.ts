import { randomUUID } from "node:crypto";
import { DISPATCHER_ID } from "@haulpost/core";
import { TestDriver, driverDetails } from "./support";
import { outcome, serverForSuite } from "./support/suite";

const suite = serverForSuite();
const putDriver = (id: string, body: object) => suite.server.dispatch.put(`/dispatch/drivers/${id}`, body);

test("an edit keeps what it leaves out, and null clears it", async () => {
  const { dispatch } = suite.server;
  const vehicle = { plate: "PO 1", type: "Tipper", ownership: "rented" };
  const vehicleId = await dispatch.addVehicle({ capacityKg: 24_000 });
  const edited = await dispatch.put(`/dispatch/vehicles/${vehicleId}`, vehicle);
  const saved = { ...vehicle, id: vehicleId, capacityKg: 24_000 };
  expect(edited.body).toEqual({ ...saved, lastOdometerKm: null, lastOdometerAt: null });

  const driver = await dispatch.addDriver({ vehicleId });
  const details = { ...driverDetails(), password: undefined, fullName: "Ewa Lis" };
  await putDriver(driver.id, details);
  expect((await driver.get("/me")).body).toMatchObject({ fullName: "Ewa Lis", vehicle: saved });
  expect((await putDriver(driver.id, { ...details, vehicleId: null })).body.vehicle).toBeNull();
});

test("editing a pending driver does not approve them", async () => {
  const { id, user } = await TestDriver.register(suite.server.url);
  expect((await putDriver(id, { ...user, licenceNo: "X-1" })).body).toEqual({ ...user, licenceNo: "X-1" });
});

test("a new driver needs a password, a free login and a vehicle that exists", async () => {
  const { login } = await suite.server.dispatch.issueDriver();
  const issue = (changes: object) => outcome(putDriver(randomUUID(), { ...driverDetails(), ...changes }));
  expect(await issue({ password: null })).toBe("422 invalid password");
  expect(await issue({ login: login.toUpperCase() })).toBe("422 login_taken login");
  expect(await issue({ vehicleId: randomUUID() })).toBe("422 invalid vehicleId");
});

test("approving clears the reason for a rejection, and an unknown driver is not found", async () => {
  const { dispatch } = suite.server;
  const { id } = await dispatch.issueDriver();
  await dispatch.setApproval(id, "rejected", "No licence");
  expect((await dispatch.setApproval(id, "approved")).rejectionReason).toBeNull();
  const unknown = dispatch.post(`/dispatch/drivers/${randomUUID()}/approval`, { approval: "approved" });
  expect(await outcome(unknown)).toBe("404 not_found");
});

test("no driver can have the id that the dispatcher writes under", async () => {
  const answer = suite.server.dispatch.put(`/dispatch/drivers/${DISPATCHER_ID}`, driverDetails());
  expect(await outcome(answer)).toBe("422 invalid id");
});

test("a vehicle and a driver can be looked up", async () => {
  const { dispatch } = suite.server;
  const id = await dispatch.addVehicle({ plate: "KR 77", odometerKm: 900 });
  const driver = await dispatch.issueDriver({ vehicleId: id });
  const { body: vehicle } = await dispatch.get(`/dispatch/vehicles/${id}`);
  expect(vehicle).toMatchObject({ id, plate: "KR 77", lastOdometerKm: 900 });
  expect((await dispatch.get("/dispatch/vehicles")).body).toContainEqual(vehicle);
  expect((await dispatch.get(`/dispatch/drivers/${driver.id}`)).body).toEqual(driver);
  for (const records of ["vehicles", "drivers"])
    expect(await outcome(dispatch.get(`/dispatch/${records}/${randomUUID()}`))).toBe("404 not_found");
});
