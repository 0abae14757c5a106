import type { Channel } from "@haulpost/core";
import Hash from "lucide-react-native/icons/hash";
import Headset from "lucide-react-native/icons/headset";
import type { ReactElement } from "react";
import { Avatar } from "../../ui";

export function ChannelAvatar({ channel }: { channel: Channel }): ReactElement {
  if (channel.scope === null) return <Avatar name={channel.title} />;
  return <Avatar icon={channel.scope === "support" ? Headset : Hash} />;
}
