import { countOf } from "./format";

export const device = {
  sharingTitle: "Sharing your position",
  sharingBody: "The dispatcher sees where you are until the task is completed.",
  noticeChannel: "Tasks and messages",
  sharingStopped: {
    title: "Haulpost has stopped sharing your position",
    body: "Open Haulpost so that the dispatcher sees you again.",
  },
  unsent: {
    title: (count: number): string => `${countOf(count, "report")} not sent yet`,
    body: "Open Haulpost where there is signal, and keep it open until all is sent.",
  },
  battery: {
    title: "Android may pause Haulpost to save battery.",
    message: "So that the dispatcher keeps seeing you, choose All apps, then Haulpost, then Don’t optimise.",
    action: "Open battery settings",
  },
  log: {
    share: "Share the app’s log",
    hint: "Recent faults, for support. It holds no messages or positions.",
    empty: "Nothing has gone wrong lately.",
  },
  /** The reasons that iOS shows in its own permission prompts. */
  usage: {
    location: "Haulpost shows your position on the route and finds road services near you.",
    backgroundLocation:
      "Haulpost shares your position with the dispatcher from Task accepted until Completed, also with the screen off.",
    camera: "Haulpost takes photos of cargo, waybills and incidents for your reports and messages.",
    photos: "Haulpost attaches the photos you choose to your reports and messages.",
    localNetwork: "Haulpost connects to your company's server on this network.",
  },
  startProblems: {
    no_server: {
      title: "This build has no server address",
      hint: "Set EXPO_PUBLIC_SERVER_URL to the server's address, starting with https:// or http://, and build the app again.",
    },
    other_tab: {
      title: "Haulpost is open in another tab",
      hint: "Carry on there, or close that tab and this one takes over.",
    },
    insecure_page: {
      title: "This page needs a secure address",
      hint: "Browsers share a position and guard unsent reports only over https or on localhost. Open Haulpost at such an address.",
    },
  },
};
