import { randomUUID } from "node:crypto";
import { LIMITS, refusalSchema } from "@haulpost/core";
import { type Answer, TestSocket, channelOf, makeJpeg, photoForm, plainImage } from "../support";
import { MINUTE_MS, serverForSuite } from "../support/suite";
import { BAD_JSON, BAD_PARAMETERS, BAD_PATH_PARTS, pathsIn, plant } from "./bad-values";
import { type Cast, SAMPLE_REQUESTS, type SampleRequest, sendSample } from "./sample-requests";

jest.setTimeout(180_000);

const suite = serverForSuite();
let cast: Cast;

/** Time runs fast, so that no rate limit answers in a route's place. */
const passTime = () => suite.clock.advance(3 * MINUTE_MS);

beforeEach(async () => {
  const { dispatch } = suite.server;
  cast = { dispatch, owner: await dispatch.addDriver(), peer: await dispatch.addDriver() };
});

const isSound = ({ status, body }: Answer) =>
  status < 300 || (status < 500 && refusalSchema.safeParse(body).success);

type Spoil = [label: string, spoil: (sample: SampleRequest) => SampleRequest];

function waysToSpoil({ id, query = {}, body }: SampleRequest): Spoil[] {
  const ofPath = (id ? BAD_PATH_PARTS : []).map((bad): Spoil => [
    `:id = ${bad}`,
    (sample) => ({ ...sample, id: bad }),
  ]);
  const ofQuery = Object.keys(query).flatMap((name) =>
    BAD_PARAMETERS.map((bad): Spoil => [
      `?${name} = ${bad}`,
      (sample) => ({ ...sample, query: { ...sample.query, [name]: bad } }),
    ]),
  );
  const ofBody = (body ? pathsIn(body) : []).flatMap((path) =>
    BAD_JSON.map((bad): Spoil => [
      `${path.join(".")} = ${bad}`,
      (sample) => ({ ...sample, body: plant(sample.body, path, bad) }),
    ]),
  );
  return [...ofPath, ...ofQuery, ...ofBody];
}

/** Whatever a bad request managed to store must also be readable. */
async function unreadableLists() {
  const lists = ["GET /me", "GET /tasks", "GET /incidents", "GET /channels", "GET /drivers"];
  const dispatchLists = ["drivers", "tasks", "positions", "channels"].map((list) => `GET /dispatch/${list}`);
  const failed = [];
  for (const route of [...lists, ...dispatchLists])
    if ((await sendSample(callerOf(route), route, {})).status !== 200) failed.push(route);
  return failed;
}

const callerOf = (route: string) => (route.includes("/dispatch/") ? cast.dispatch : cast.owner);

test.each(Object.entries(SAMPLE_REQUESTS))(
  "%s takes or cleanly refuses each bad value",
  async (route, makeSample) => {
    let sample = await makeSample(cast);
    const faults = [];
    for (const [label, spoil] of waysToSpoil(sample)) {
      passTime();
      const answer = await sendSample(callerOf(route), route, spoil(sample));
      if (!isSound(answer)) faults.push(`${answer.status} for ${label.slice(0, 80)}`);
      // A repeat of what was taken would be answered without being looked at.
      if (answer.status < 300 && sample.body) sample = await makeSample(cast);
    }
    expect(faults).toEqual([]);
    expect(await unreadableLists()).toEqual([]);
  },
);

test("each bad frame is answered, and the socket stays open", async () => {
  const socket = await TestSocket.open(cast.owner);
  const frame = {
    type: "message.send",
    channelId: (await channelOf(cast.owner, "support")).id,
    text: "Hi",
    photoId: null,
  };
  const faults = [];
  for (const path of pathsIn({ ...frame, id: "" })) {
    for (const bad of BAD_JSON) {
      passTime();
      const answer = await socket.ask(plant({ ...frame, id: randomUUID() }, path, bad));
      if (answer.code === "server_error") faults.push(`${path} = ${bad.slice(0, 80)}`);
    }
  }
  expect(faults).toEqual([]);
  expect(await socket.ping()).toEqual({ type: "pong" });
  expect(await unreadableLists()).toEqual([]);
});

test.each(["jpeg", "png", "webp"] as const)(
  "a %s cut short or damaged anywhere gives no 5xx",
  async (format) => {
    const image = await plainImage(300, 200).toFormat(format).toBuffer();
    const faults = [];
    for (let at = 0; at < image.length; at += Math.ceil(image.length / 30)) {
      const damaged = Buffer.from(image).fill(0xff, at, Math.min(at + 4, image.length));
      for (const bytes of [image.subarray(0, at), damaged])
        if (!isSound(await cast.owner.post("/photos", photoForm(bytes)))) faults.push(at);
    }
    expect(faults).toEqual([]);
  },
);

test("a photo with bad fields, or too many bytes, gives no 5xx", async () => {
  const image = await makeJpeg();
  const forms = ["id", "takenAt", "file", "__proto__"].flatMap((name) =>
    BAD_PARAMETERS.map((bad) => photoForm(image, { [name]: bad })),
  );
  const answers = [];
  for (const form of [...forms, photoForm(Buffer.concat([image], LIMITS.photoBytes + 1))])
    answers.push(await cast.owner.post("/photos", form));
  expect(answers.filter((answer) => !isSound(answer))).toEqual([]);
  expect(answers.at(-1)?.status).toBe(413);
});
