// Chat, push and the socket that carries both.
import { createPushGateway } from "../push/gateway";
import { pushRoutes } from "../push/routes";
import type { Feature } from "../services";
import { createAnswering } from "../socket/answer";
import { Lines } from "../socket/lines";
import { relaySignals } from "../socket/relay";
import { serveSockets } from "../socket/route";
import { channelRoutes } from "./channel-routes";
import { Delivery } from "./delivery";
import { dispatchChatRoutes } from "./dispatch-routes";
import { messageRoutes } from "./message-routes";
import { peopleRoutes } from "./people-routes";
import { createPosting } from "./posting";

export const chatFeature: Feature = async (app, services) => {
  const { db, sessions, guards } = services;
  const onError = (error: unknown): void => app.log.error({ err: error }, "Chat failed");
  const post = createPosting(services);
  const push = createPushGateway(services);
  const lines = new Lines(sessions);
  const delivery = new Delivery(db, lines, onError);

  await delivery.start();
  relaySignals(app, services, { lines, delivery, push, onError });

  // In a scope of its own, so that the socket library's hooks run for no other route.
  await app.register((scope) =>
    serveSockets(scope, { sessions, lines, answer: createAnswering(post, onError), onError }),
  );
  for (const routes of [channelRoutes, messageRoutes, peopleRoutes]) await app.register(routes, services);
  await app.register(dispatchChatRoutes, { ...services, post });
  await app.register(pushRoutes, { guards, push });
};
