// Chat, push and the socket that carries both.
import { channelRoutes } from "../chat/channel-routes";
import { dispatchChatRoutes } from "../chat/dispatch-routes";
import { messageRoutes } from "../chat/message-routes";
import { peopleRoutes } from "../chat/people-routes";
import { createPosting } from "../chat/posting";
import { createPushGateway } from "../push/gateway";
import { pushRoutes } from "../push/routes";
import type { Feature } from "../services";
import { createAnswering } from "./answer";
import { Connections } from "./connections";
import { Delivery } from "./delivery";
import { forwardEvents } from "./forward-events";
import { serveSockets } from "./route";

export const chatFeature: Feature = async (app, services) => {
  const { db, sessions, guards, now } = services;
  const onError = (error: unknown): void => app.log.error({ err: error }, "Chat failed");
  const push = createPushGateway(services);
  const connections = new Connections(sessions, onError);
  const delivery = new Delivery(db, connections, onError);
  const post = createPosting(services, (channel, messages) => delivery.advance(channel, messages));

  await delivery.start();
  forwardEvents(app, services, { connections, delivery, push, onError });

  // In a scope of its own, so that the socket library's hooks run for no other route.
  await app.register((scope) =>
    serveSockets(scope, { sessions, now, connections, answer: createAnswering(post, onError), onError }),
  );
  for (const routes of [channelRoutes, messageRoutes, peopleRoutes]) await app.register(routes, services);
  await app.register(dispatchChatRoutes, { ...services, post });
  await app.register(pushRoutes, { guards, push });
};
